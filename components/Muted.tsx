import type {FC, ReactNode} from 'react';
import type {TextProps} from 'react-native';
import {Text} from 'react-native-paper';
import {useRoles} from '../helpers/theme';

/** Text of second rank. */
export const Muted: FC<TextProps & {children: ReactNode}> = ({
  style,
  ...rest
}) => (
  <Text
    variant="bodyMedium"
    style={[{color: useRoles().muted}, style]}
    {...rest}
  />
);
