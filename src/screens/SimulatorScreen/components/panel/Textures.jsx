import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Pattern, Rect, Stop } from 'react-native-svg'

/** Fills the parent view with the SVG paint that `renderPaint(id)` defines. */
function Texture({ radius, renderPaint }) {
  const id = useId()
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>{renderPaint(id)}</Defs>
        <Rect width="100%" height="100%" rx={radius} fill={`url(#${id})`} />
      </Svg>
    </View>
  )
}

/** `stops` are the props of each gradient stop, from top to bottom. */
export function VerticalGradient({ radius, stops }) {
  const renderPaint = (id) => (
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      {stops.map((stop) => (
        <Stop key={stop.offset} {...stop} />
      ))}
    </LinearGradient>
  )
  return <Texture radius={radius} renderPaint={renderPaint} />
}

/** Thin dark lines: the ribs of a lens, or the scan lines of a display. */
export function Stripes({ radius, spacing, opacity, isVertical }) {
  const renderPaint = (id) => (
    <Pattern id={id} width={spacing} height={spacing} patternUnits="userSpaceOnUse">
      <Rect
        width={isVertical ? 1 : spacing}
        height={isVertical ? spacing : 1}
        fill="black"
        fillOpacity={opacity}
      />
    </Pattern>
  )
  return <Texture radius={radius} renderPaint={renderPaint} />
}
