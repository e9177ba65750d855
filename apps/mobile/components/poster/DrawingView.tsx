import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import type { Drawing } from '@/lib/poster/drawing';
import { SHADOWS } from '@/lib/theme';

/** A drawing as a sheet of paper. */
export function DrawingView({ drawing, label }: { drawing: Drawing; label: string }): ReactNode {
  const { width, height, shapes, copies } = drawing;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="w-full max-w-[264px] self-center bg-white"
      style={[SHADOWS.float, { aspectRatio: width / height }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {copies.map(({ x, y, scale }) => (
          <G key={`${x} ${y}`} transform={`translate(${x} ${y}) scale(${scale})`}>
            {shapes.map((shape, at) =>
              'path' in shape ? (
                <Path key={at} d={shape.path} fill={shape.fill} />
              ) : (
                <Text
                  key={at}
                  x={shape.x}
                  y={shape.y}
                  fontSize={shape.size}
                  fontFamily={shape.font}
                  fill={shape.fill}
                  textAnchor="middle"
                >
                  {shape.text}
                </Text>
              ),
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
