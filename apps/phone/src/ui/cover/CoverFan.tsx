import { COVER_COLORS } from '@reader/common/src/design/coverColors';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { CoverArt } from './CoverArt';
import { COVER_PATTERNS } from './coverPatterns';

const SIDE_COVER_SCALE = 0.86;
const [BLUE, ROSE, RUST] = COVER_COLORS;

/** Three sample covers as a decoration, about 2.7 times as wide as `coverWidth`. */
export function CoverFan({ coverWidth }: { coverWidth: number }): ReactNode {
  const { chevrons, rings, waves } = COVER_PATTERNS;
  const sideWidth = coverWidth * SIDE_COVER_SCALE;

  function getSideStyle(direction: -1 | 1): ViewStyle {
    return {
      position: 'absolute',
      top: coverWidth * 0.28,
      transform: [{ translateX: direction * coverWidth * 0.84 }, { rotate: `${direction * 9}deg` }],
    };
  }

  return (
    <View aria-hidden style={[styles.fan, { height: coverWidth * 1.64 }]}>
      <View style={getSideStyle(-1)}>
        <CoverArt title="Pride and Prejudice" color={ROSE} pattern={rings} width={sideWidth} />
      </View>
      <View style={getSideStyle(1)}>
        <CoverArt title="西遊記" color={RUST} pattern={chevrons} width={sideWidth} />
      </View>
      <CoverArt title="Moby-Dick" color={BLUE} pattern={waves} width={coverWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'center', alignItems: 'center' },
});
