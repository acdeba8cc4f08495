import { useCallback, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Tenant } from '../../api/types';
import { useTheme } from '../../theme/ThemeProvider';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';

type Props = { tenant: Pick<Tenant, 'name' | 'logo_url'>; size: number };

/** The company's logo. Its initials show until the image has loaded, and when it cannot. */
export function TenantLogo({ tenant: { name, logo_url: url }, size }: Props) {
  const { colors } = useTheme();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const isLoaded = url === loadedUrl;
  const handleLoad = useCallback(() => setLoadedUrl(url ?? undefined), [url]);
  const frame = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: isLoaded ? colors.paper : colors.brand,
  };

  return (
    <View aria-hidden style={[styles.logo, frame]}>
      {!isLoaded && (
        <AppText
          variant="figure"
          color="onBrand"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </AppText>
      )}
      {url ? (
        <Image
          source={{ uri: url }}
          resizeMode="contain"
          onLoad={handleLoad}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
