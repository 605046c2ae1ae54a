import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { ThemeProvider, useTheme } from '../ThemeProvider';

test.each([
  ['system', 'dark', 'dark'],
  ['system', 'light', 'light'],
  ['light', 'dark', 'light'],
  ['dark', 'light', 'dark'],
])(
  'appearance %s on a %s device gives the %s theme',
  (appearance, deviceScheme, expectedScheme) => {
    jest.mocked(useColorScheme).mockReturnValue(deviceScheme);

    const { result } = renderHook(useTheme, {
      wrapper: ({ children }) => <ThemeProvider appearance={appearance}>{children}</ThemeProvider>,
    });

    expect(result.current.scheme).toBe(expectedScheme);
  },
);
