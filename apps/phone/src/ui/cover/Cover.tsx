import { getCoverColor } from '@reader/common/src/design/coverColors';
import type { ReactNode } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { fontFamilies } from '../tokens';
import { COVER_VIEW_BOX, getCoverPattern } from './coverPatterns';
import { getCoverTitleSize, TITLE_BOX, TITLE_LINE_HEIGHT } from './coverTitleSize';

const FOREGROUND_COLOR = '#F6EEDD';

interface CoverProps {
  bookId: string;
  title: string;
  width: number;
  /** The book's own cover, drawn over the generated one once it has loaded. */
  imageUri?: string;
}

/** Decorative: the title also appears as text beside every cover. */
export function Cover({ bookId, title, width, imageUri }: CoverProps): ReactNode {
  const height = (width * COVER_VIEW_BOX.height) / COVER_VIEW_BOX.width;
  const fontSize = getCoverTitleSize(title) * width;
  const lineHeight = fontSize * TITLE_LINE_HEIGHT;
  const titleBox = {
    left: TITLE_BOX.left * width,
    top: TITLE_BOX.top * width,
    width: TITLE_BOX.width * width,
  };
  return (
    <View
      aria-hidden
      style={[styles.cover, { width, height, backgroundColor: getCoverColor(bookId) }]}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${COVER_VIEW_BOX.width} ${COVER_VIEW_BOX.height}`}
      >
        <Path d={getCoverPattern(bookId)} fill="none" stroke={FOREGROUND_COLOR} opacity={0.5} />
        <Rect width={5} height={COVER_VIEW_BOX.height} fill="black" opacity={0.2} />
        <Rect x={5} width={1.5} height={COVER_VIEW_BOX.height} fill="white" opacity={0.14} />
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
    fontFamily: fontFamilies.title,
    textAlign: 'center',
  },
});
