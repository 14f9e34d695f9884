import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const CURVE =
  'M-120 150C-60 150-50 110-10 122S34 150 62 120 104 62 138 84 176 150 214 136 258 104 292 112';
const DROP = 'M0-22C8-11 15-4 15 5A15 15 0 0 1-15 5C-15-4-8-11 0-22Z';

/** A patch, sending, beneath a day of glucose in its target band. */
export function WelcomeArt(): ReactNode {
  return (
    <View aria-hidden className="max-h-[400px] min-h-44 grow overflow-hidden rounded-4xl bg-accent">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 360 360" preserveAspectRatio="xMidYMid slice">
          <Defs>
            <LinearGradient id="sky" x1="0" y1="0" x2="0.6" y2="1">
              <Stop offset="0" stopColor="#3aa0f5" />
              <Stop offset="1" stopColor="#0652bd" />
            </LinearGradient>
          </Defs>
          <Rect width="360" height="360" fill="url(#sky)" />
          {[92, 130, 172, 218].map((radius) => (
            <Circle key={radius} cx="180" cy="236" r={radius} fill="#fff" opacity={0.05} />
          ))}
          <Path d="M0 68H360M0 152H360" stroke="#fff" strokeOpacity={0.4} strokeDasharray="2 6" />
          <Path d={CURVE} fill="none" stroke="#fff" strokeWidth={5} strokeLinecap="round" />
          <Circle cx="292" cy="112" r="19" fill="#fff" opacity={0.25} />
          <Circle cx="292" cy="112" r="9" fill="#fff" />
          <G transform="translate(180 236) rotate(-10)">
            <Rect x="-84" y="-56" width="168" height="112" rx="48" fill="#fff" opacity={0.3} />
            <Rect x="-68" y="-37" width="136" height="84" rx="36" fill="#04388a" opacity={0.3} />
            <Rect x="-68" y="-42" width="136" height="84" rx="36" fill="#fff" />
            <Path d={DROP} transform="translate(-22 0)" fill="#0768d9" />
            <Path d="M16-8H40M16 8H30" stroke="#c3d9f5" strokeWidth={7} strokeLinecap="round" />
          </G>
        </Svg>
      </View>
    </View>
  );
}
