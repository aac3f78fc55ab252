import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Polygon, Rect, Stop } from 'react-native-svg';
import type { MedalTier } from '../../domain/progress/medals';
import { medalColors } from '../../styles/palettes';

/** Returns the points of a polygon around (50, 50) whose vertices cycle through `radii`. */
function getPolygonPoints(vertexCount: number, radii: readonly number[]): string {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const radius = radii[index % radii.length] ?? 0;
    return `${50 + radius * Math.sin(angle)},${50 - radius * Math.cos(angle)}`;
  }).join(' ');
}

/** Tiers differ in outline and in the number of bars, so that colour is never the only cue. */
const DESIGN_BY_TIER: Record<MedalTier, { outline: string; barHeights: number[] }> = {
  bronze: { outline: getPolygonPoints(48, [43]), barHeights: [22, 40, 22] },
  silver: { outline: getPolygonPoints(6, [46]), barHeights: [14, 28, 42, 28, 14] },
  gold: { outline: getPolygonPoints(24, [46, 39]), barHeights: [10, 30, 20, 44, 20, 30, 10] },
};
const BAR_WIDTH = 5;
const BAR_PITCH = 8.5;

export function MedalImage({ tier, size }: { tier: MedalTier; size: number }) {
  const gradientId = useId().replace(/\W/g, '');
  const { outline, barHeights } = DESIGN_BY_TIER[tier];
  const { highlight, shade, engraving } = medalColors[tier];
  const metal = `url(#${gradientId})`;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1="15"
          y1="10"
          x2="85"
          y2="95"
        >
          <Stop offset="0" stopColor={highlight} />
          <Stop offset="1" stopColor={shade} />
        </LinearGradient>
      </Defs>
      <Polygon
        points={outline}
        fill={metal}
        stroke={metal}
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <Circle
        cx={50}
        cy={50}
        r={33}
        fill="none"
        stroke={engraving}
        strokeOpacity={0.35}
        strokeWidth={2}
      />
      {barHeights.map((height, index) => (
        <Rect
          key={index}
          x={50 - BAR_WIDTH / 2 + (index - (barHeights.length - 1) / 2) * BAR_PITCH}
          y={50 - height / 2}
          width={BAR_WIDTH}
          height={height}
          rx={BAR_WIDTH / 2}
          fill={engraving}
        />
      ))}
    </Svg>
  );
}
