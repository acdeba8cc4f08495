import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet } from 'react-native';

import { splitLinks } from '../../utils/text';
import { AppText } from '../ui/AppText';

type Props = { text: string };

/** Selectable text whose web addresses open in the in-app browser. */
export function AnnouncementBody({ text }: Props) {
  return (
    <AppText selectable style={styles.body}>
      {splitLinks(text).map(({ text: part, url }, index) =>
        url ? (
          <AppText
            key={index}
            role="link"
            color="brandText"
            style={[styles.body, styles.link]}
            onPress={() => void openBrowserAsync(url)}
          >
            {part}
          </AppText>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  body: { fontSize: 16, lineHeight: 24 },
  link: { textDecorationLine: 'underline' },
});
