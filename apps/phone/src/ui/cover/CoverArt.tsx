import type { ReactNode } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fonts } from '../tokens';
import { COVER_ASPECT_RATIO, COVER_VIEW_BOX } from './coverPatterns';
import { getCoverTitleSize, TITLE_BOX, TITLE_LINE_HEIGHT } from './coverTitleSize';

const FOREGROUND_COLOR = '#F6EEDD';
const SPINE_WIDTH_RATIO = 0.05;
const HINGE_WIDTH_RATIO = 0.015;

export interface CoverArtProps {
  title: string;
  width: number;
  color: string;
  /** One of `COVER_PATTERNS`. */
  pattern: string;
  /** The book's own cover, drawn over the generated one once it has loaded. */
  imageUri?: string;
}

/** Decorative: the title also appears as text beside every cover. */
export function CoverArt({ title, width, color, pattern, imageUri }: CoverArtProps): ReactNode {
  const height = width * COVER_ASPECT_RATIO;
  const fontSize = getCoverTitleSize(title) * width;
  const lineHeight = fontSize * TITLE_LINE_HEIGHT;
  const titleBox = {
    left: TITLE_BOX.left * width,
    top: TITLE_BOX.top * width,
    width: TITLE_BOX.width * width,
  };
  return (
    <View aria-hidden style={[styles.cover, { width, height, backgroundColor: color }]}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${COVER_VIEW_BOX.width} ${COVER_VIEW_BOX.height}`}
      >
        <Path d={pattern} fill="none" stroke={FOREGROUND_COLOR} opacity={0.5} />
      </Svg>
      <Text
        allowFontScaling={false}
        numberOfLines={Math.floor((TITLE_BOX.height * width) / lineHeight)}
        style={[styles.title, titleBox, { fontSize, lineHeight }]}
      >
        {title}
      </Text>
      {imageUri !== undefined && (
        <Image source={{ uri: imageUri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.binding}>
        <View style={[styles.spine, { width: width * SPINE_WIDTH_RATIO }]} />
        <View style={[styles.hinge, { width: width * HINGE_WIDTH_RATIO }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    overflow: 'hidden',
    borderRadius: 2,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.2)',
  },
  title: {
    position: 'absolute',
    color: FOREGROUND_COLOR,
    ...fonts.title,
    textAlign: 'center',
  },
  binding: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  spine: { backgroundColor: 'rgba(0, 0, 0, 0.2)' },
  hinge: { backgroundColor: 'rgba(255, 255, 255, 0.14)' },
});
