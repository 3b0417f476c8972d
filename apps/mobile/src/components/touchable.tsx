import type { ReactNode } from 'react';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

type TouchableProps = Omit<TouchableRippleProps, 'children'> & { children: ReactNode };

/** An unstyled button. It shows a ripple on Android and a highlight on iOS. */
export function Touchable({ children, ...touchableProps }: TouchableProps): ReactNode {
  return (
    <TouchableRipple role="button" borderless {...touchableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
