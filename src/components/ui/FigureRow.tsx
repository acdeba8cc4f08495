import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Stack';

type Props = { children: ReactNode };

/** Puts figures two to a line, and stacks them when an amount would break across lines. */
export function FigureRow({ children }: Props) {
  return (
    <Row align="flex-start" wrap>
      {Children.map(children, (child) => (
        <View style={styles.figure}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: '46%', maxWidth: '100%' } });
