import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Tenant } from '../../api/types';
import { useTheme } from '../../theme/ThemeProvider';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';

type Props = { tenant: Pick<Tenant, 'name' | 'logo_url'>; size: number };

/** The company's logo, or its initials when it has none or the image cannot load. */
export function TenantLogo({ tenant, size }: Props) {
  const { colors } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const url = tenant.logo_url === failedUrl ? null : tenant.logo_url;
  const frame = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: url ? colors.paper : colors.brand,
  };
  return (
    <View aria-hidden style={[styles.logo, frame]}>
      {url ? (
        <Image
          source={{ uri: url }}
          resizeMode="contain"
          onError={() => setFailedUrl(url)}
          style={styles.image}
        />
      ) : (
        <AppText
          variant="figure"
          color="onBrand"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {getInitials(tenant.name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
