import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle, ClipPath, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop,
} from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { coursePalettes } from '../../design-system';

const FAIRWAY_PATH = 'M208 300C226 284 318 284 338 300C354 316 304 326 280 338C248 354 320 378 306 440H30C40 380 150 366 178 342C196 326 192 312 208 300Z';
const MOWING_STRIPES_PATH = 'M0 322L390 334V341L0 329ZM0 340L390 354V365L0 351ZM0 366L390 382V398L0 382ZM0 402L390 420V440L0 422Z';
const CLOUD_PATH = 'M0 0a9 9 0 0 1 5-17a17 17 0 0 1 32-6a12 12 0 0 1 19 7a8 8 0 0 1 2 16Z';
const TREE_PATH = 'M0-52L9-34H5L14-19H8L18-4H2V3H-2V-4H-18L-8-19H-14L-5-34H-9Z';

// [x, y, scale] in viewBox units.
const CLOUDS = [[34, 128, 1.1], [268, 96, 0.85], [318, 150, 0.6]];
const TREES = [
  [150, 281, 0.5], [166, 285, 0.62], [184, 286, 0.45], [352, 286, 0.8], [376, 292, 1.1],
  [16, 312, 1.45], [50, 306, 1.05], [76, 298, 0.7], [372, 402, 1.5],
];
const BALL_DIMPLES = [[6, -6], [11, 0], [4, 2], [8, 8], [-2, 9], [2, 13]];

function RepeatedShape({ path, placements, fill }) {
  return placements.map(([x, y, scale]) => (
    <Path key={`${x},${y}`} d={path} fill={fill} transform={`translate(${x} ${y}) scale(${scale})`} />
  ));
}

function Sky({ topColor, horizonColor }) {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={topColor} />
          <Stop offset="0.7" stopColor={horizonColor} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="75%" fill="url(#sky)" />
    </Svg>
  );
}

/** A golf hole seen from the tee. A short container crops it from the top. */
export default function CourseIllustration({ style }) {
  const { colors, scheme } = useTheme();
  const course = coursePalettes[scheme];
  return (
    <View aria-hidden style={style}>
      <Sky topColor={colors.background} horizonColor={course.horizon} />
      <Svg width="100%" height="100%" viewBox="0 0 390 480" preserveAspectRatio="xMidYMax slice" style={StyleSheet.absoluteFill}>
        <Defs><ClipPath id="fairway"><Path d={FAIRWAY_PATH} /></ClipPath></Defs>
        <Circle cx={128} cy={226} r={44} fill={course.sun} />
        <RepeatedShape path={CLOUD_PATH} placements={CLOUDS} fill={course.cloud} />
        <Path d="M0 236L38 212L92 246L132 232L172 246L232 204L268 228L306 208L390 250V320H0Z" fill={course.mountain} />
        <Path d="M0 262C70 240 130 254 200 264S330 244 390 252V340H0Z" fill={course.farHill} />
        <Path d="M0 296C60 274 130 278 190 282S330 272 390 282V440H0Z" fill={course.rough} />

        <Path d={FAIRWAY_PATH} fill={course.fairway} />
        <Path d={MOWING_STRIPES_PATH} fill={course.green} opacity={0.3} clipPath="url(#fairway)" />
        <Path d="M42 334C58 318 128 314 150 324C164 332 138 338 118 344C92 354 28 350 42 334Z" fill={course.water} />
        <Path d="M304 338C312 328 350 320 360 328C368 336 346 338 338 344C328 350 298 348 304 338Z" fill={course.sand} />
        <Path d="M160 306C166 298 190 296 194 301C197 307 186 308 182 312C174 316 155 313 160 306Z" fill={course.sand} />
        <Ellipse cx={272} cy={304} rx={52} ry={12} fill={course.green} />
        <RepeatedShape path={TREE_PATH} placements={TREES} fill={course.tree} />

        <Ellipse cx={280} cy={304} rx={5} ry={1.8} fill={course.tree} />
        <Path d="M280 304V236" stroke={colors.onPhoto} strokeWidth={2.5} strokeLinecap="round" />
        <Path d="M281 236L314 248L281 260Z" fill={colors.flag} />

        <Path d="M0 396C70 378 150 390 220 410S340 412 390 398V446C320 478 250 474 180 464S60 456 0 470Z" fill={course.teeBox} />
        <Path
          d="M116 364C160 180 236 128 262 298"
          fill="none"
          stroke={colors.onPhoto}
          strokeWidth={2.5}
          strokeDasharray="1 8"
          strokeLinecap="round"
        />
        <G transform="translate(108 390)">
          <Path d="M-9 18H9Q3 23 3 28L2 46H-2L-3 28Q-3 23-9 18Z" fill={colors.flag} />
          <Circle r={20} fill={colors.onPhoto} />
          {BALL_DIMPLES.map(([x, y]) => (
            <Circle key={`${x},${y}`} cx={x} cy={y} r={1.8} fill={course.teeBox} opacity={0.2} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
