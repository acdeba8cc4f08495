import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRuntime } from '../../runtime';
import type { MapViewProps } from '../../services/location';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { Notice } from '../feedback/Notice';

type Props = Omit<MapViewProps, 'onLoad'>;

const TILE_TIMEOUT_MS = 10_000;

/** Renders nothing without a Maps key, and a notice when the tiles do not load. */
export function PinMap({ pin, onPinChange }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { MapView } = useRuntime().services;
  const [isLoaded, setIsLoaded] = useState(false);
  const [isTimedOut, setIsTimedOut] = useState(false);
  const handleLoad = useCallback(() => setIsLoaded(true), []);

  useEffect(() => {
    if (isLoaded) return;
    const timeout = setTimeout(() => setIsTimedOut(true), TILE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isLoaded]);

  if (!MapView) return null;
  if (isTimedOut) return <Notice icon={MapPinOff} message={t('locations.map.unavailable')} />;
  return (
    <View
      accessible
      role="img"
      aria-label={t('locations.map.label')}
      style={[styles.frame, onPinChange ? styles.editable : styles.readOnly]}
    >
      <MapView pin={pin} onPinChange={onPinChange} onLoad={handleLoad} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.input, backgroundColor: colors.surfaceRaised },
  editable: { height: 240 },
  readOnly: { height: 150, pointerEvents: 'none' },
}));
