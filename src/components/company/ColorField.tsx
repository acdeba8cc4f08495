import Check from 'lucide-react-native/icons/check';
import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FieldBinding } from '../../hooks/useForm';
import { BRAND_COLOR_PRESETS, parseHexColor } from '../../theme/brandColors';
import { RADIUS, SIZES } from '../../theme/tokens';
import { Field } from '../form/Field';
import { InputBox } from '../form/InputBox';
import { BrandTheme } from '../session/BrandTheme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

export function ColorField({ value, error, onChange }: FieldBinding<string>) {
  const { t } = useTranslation();
  return (
    <Field label={t('company.fields.color')} error={error}>
      <Row
        role="radiogroup"
        aria-label={t('company.fields.color')}
        gap="none"
        justify="space-between"
        wrap
      >
        {BRAND_COLOR_PRESETS.map(({ name, color }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`company.colors.${name}`)}
            aria-checked={color === parseHexColor(value)}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === parseHexColor(value) && (
                <BrandTheme color={color}>
                  <Icon icon={Check} color="onBrand" />
                </BrandTheme>
              )}
            </View>
          </Touchable>
        ))}
      </Row>
      <InputBox
        label={t('company.fields.colorCode')}
        icon={Palette}
        autoCapitalize="characters"
        autoCorrect={false}
        isInvalid={Boolean(error)}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
