import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Stack';

type Props = { title: string; detail?: string };

export function SectionHeading({ title, detail }: Props) {
  return (
    <Row>
      <AppText variant="label" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="label" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
