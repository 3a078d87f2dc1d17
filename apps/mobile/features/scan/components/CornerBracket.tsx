import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/lib/theme/colors';
import { sizes } from '@/lib/theme/metrics';
import { useAppTheme } from '@/lib/theme/ThemeProvider';

import type { Corner } from '../model/cropGeometry';

export const CORNERS: Record<string, Corner> = {
  topLeft: { isLeft: true, isTop: true },
  topRight: { isLeft: false, isTop: true },
  bottomLeft: { isLeft: true, isTop: false },
  bottomRight: { isLeft: false, isTop: false },
};

/** A square of the minimum touch size, whose center is the corner that the bracket marks. */
export function CornerBracket({ corner, tone }: { corner: Corner; tone: ColorName }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={sizes.touchTarget} height={sizes.touchTarget} viewBox="-22 -22 44 44">
      <Path
        d="M0 20V7a7 7 0 0 1 7-7h13"
        transform={`scale(${corner.isLeft ? 1 : -1} ${corner.isTop ? 1 : -1})`}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
