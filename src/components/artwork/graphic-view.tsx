import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Defs, G, LinearGradient, Path, Stop, Svg, Text, TextPath } from 'react-native-svg';

import { GRAPHIC_FONT_FAMILY, type Graphic } from '@/lib/artwork/graphic';

interface GraphicViewProps {
  graphic: Graphic;
  style: StyleProp<ViewStyle>;
}

/** Renders a graphic as decoration: hidden from screen readers and transparent to touches. */
export function GraphicView({ graphic: { viewBox, transform, paths, texts }, style }: GraphicViewProps) {
  const instanceId = useId();
  const getGradientId = (index: number) => `${instanceId}gradient${index}`;
  const getBaselineId = (index: number) => `${instanceId}baseline${index}`;

  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMax meet">
        <Defs>
          {paths.map(
            ({ gradient }, index) =>
              gradient && (
                <LinearGradient
                  key={index}
                  id={getGradientId(index)}
                  gradientUnits="userSpaceOnUse"
                  x1={0}
                  x2={0}
                  y1={gradient.y1}
                  y2={gradient.y2}
                >
                  {gradient.colors.map((color, stopIndex) => (
                    <Stop key={stopIndex} offset={stopIndex / (gradient.colors.length - 1)} stopColor={color} />
                  ))}
                </LinearGradient>
              ),
          )}
          {texts.map(({ baseline }, index) => (
            <Path key={index} id={getBaselineId(index)} d={baseline} />
          ))}
        </Defs>
        <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
          {paths.map(({ gradient, fill, ...attributes }, index) => (
            <Path key={index} {...attributes} fill={gradient ? `url(#${getGradientId(index)})` : fill} />
          ))}
          {texts.map(({ content, fill, fontSize, letterSpacing }, index) => (
            <Text
              key={index}
              fill={fill}
              fontFamily={GRAPHIC_FONT_FAMILY}
              fontSize={fontSize}
              letterSpacing={letterSpacing}
              textAnchor="middle"
            >
              <TextPath href={`#${getBaselineId(index)}`} startOffset="50%">
                {content}
              </TextPath>
            </Text>
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden', pointerEvents: 'none' } });
