import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tenant } from '../../api/types';
import { DEFAULT_BRAND_COLOR } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';
import { TenantLogo } from '../ui/TenantLogo';
import { BrandTheme } from './BrandTheme';
import { PrumoMark } from './PrumoMark';

type Props = {
  /** Without a tenant, the page shows Prumo's own mark. */
  tenant?: Tenant | null;
  title: string;
  subtitle?: string;
  /** Defaults to going back; null removes the button. */
  onBack?: (() => void) | null;
  /** Links at the bottom of the page. */
  links?: ReactNode;
  children: ReactNode;
};

const LOGO_SIZE = 72;

/** The branded frame of the screens that lead to a session. */
export function SessionPage({ tenant, title, subtitle, onBack, links, children }: Props) {
  return (
    <BrandTheme color={tenant?.primary_color ?? DEFAULT_BRAND_COLOR}>
      <Screen
        header={onBack === null ? <View style={styles.headerSpace} /> : undefined}
        onBack={onBack ?? undefined}
      >
        <ScrollBody refreshable={false}>
          <Column style={styles.content}>
            {tenant ? (
              <TenantLogo tenant={tenant} size={LOGO_SIZE} />
            ) : (
              <PrumoMark size={LOGO_SIZE} />
            )}
            <Column gap="xs" style={styles.heading}>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              {subtitle ? <AppText color="textSecondary">{subtitle}</AppText> : null}
            </Column>
            {children}
            <Row justify="center" gap="xl" wrap style={styles.links}>
              {links}
            </Row>
          </Column>
        </ScrollBody>
      </Screen>
    </BrandTheme>
  );
}

const styles = StyleSheet.create({
  headerSpace: { height: 56 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.lg,
  },
  heading: { marginVertical: SPACING.sm },
  links: { marginTop: 'auto' },
});
