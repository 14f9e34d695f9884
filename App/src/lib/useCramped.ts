import { Platform, useWindowDimensions } from 'react-native';

const BASE_FONT_PX = 16;
const NARROWEST_ROW_PT = 280;

/** True when text is so large for the screen that things side by side must stack. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const scale =
    Platform.OS === 'web'
      ? parseFloat(getComputedStyle(document.documentElement).fontSize) / BASE_FONT_PX
      : fontScale;
  return width / scale < NARROWEST_ROW_PT;
}
