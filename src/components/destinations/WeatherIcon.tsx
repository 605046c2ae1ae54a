import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import type { Schemas } from '../../domain/models';
import { useTheme } from '../../theme';

const WEATHER_ICON_SIZE = 32;

const RAY_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];
const DROP_POSITIONS = [11, 17, 23];
const CLOUD_PATH = 'M9 25a5.5 5.5 0 0 1-.4-11 8 8 0 0 1 15.3 1.1A5 5 0 0 1 23.5 25Z';

function Sun({ transform }: { transform?: string }): ReactNode {
  const color = useTheme().colors.weatherSun;
  return (
    <G transform={transform} stroke={color} strokeWidth={2} strokeLinecap="round">
      <Circle cx={16} cy={16} r={6} fill={color} />
      {RAY_ANGLES.map((angle) => (
        <Line key={angle} x1={16} y1={3} x2={16} y2={5.5} transform={`rotate(${angle} 16 16)`} />
      ))}
    </G>
  );
}

export function WeatherIcon({ icon }: { icon: Schemas['WeatherIcon'] }): ReactNode {
  const { weatherCloud, weatherRain } = useTheme().colors;
  const hasPrecipitation = icon === 'rain' || icon === 'snow';
  return (
    <Svg width={WEATHER_ICON_SIZE} height={WEATHER_ICON_SIZE} viewBox="0 0 32 32">
      {icon === 'sunny' && <Sun />}
      {icon === 'partlyCloudy' && <Sun transform="translate(8 -1) scale(0.78)" />}
      {icon !== 'sunny' && (
        <Path
          d={CLOUD_PATH}
          fill={weatherCloud}
          transform={`translate(0 ${hasPrecipitation ? -4 : 1})`}
        />
      )}
      <G stroke={weatherRain} strokeWidth={2} strokeLinecap="round" fill={weatherRain}>
        {icon === 'rain' &&
          DROP_POSITIONS.map((x) => <Line key={x} x1={x} y1={24.5} x2={x - 1.5} y2={29} />)}
        {icon === 'snow' &&
          DROP_POSITIONS.map((x) => <Circle key={x} cx={x - 1} cy={26.5} r={0.8} />)}
      </G>
    </Svg>
  );
}
