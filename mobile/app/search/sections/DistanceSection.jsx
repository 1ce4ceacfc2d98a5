import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LocationSheet } from '../../../components/form';
import Note from '../../../components/Note';
import Text from '../../../components/Text';
import TextButton from '../../../components/TextButton';
import { useFormatDistance } from '../../../stores/preferences';
import { useOriginName, useViewerPort } from '../useSearch';
import RadiusSlider from './RadiusSlider';

/** @param {import('.').SectionProps} props */
export default function DistanceSection({ filters: { origin, radiusKm }, onChange }) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const viewerPort = useViewerPort();
  const port = useOriginName(origin);
  const [isPortSheetOpen, setIsPortSheetOpen] = useState(false);
  const formatRadius = (kilometers) =>
    kilometers ? formatDistance(kilometers) : t('search.distance.anywhere');

  return (
    <View style={styles.section}>
      <View style={styles.labelRow}>
        <Text variant="label">{t('search.distance.label')}</Text>
        <TextButton
          inline
          icon="location-outline"
          label={port}
          aria-label={t('search.distance.changePort', { port })}
          onPress={() => setIsPortSheetOpen(true)}
        />
        <Text variant="label" color="primaryText" align="right" style={styles.value}>
          {formatRadius(radiusKm)}
        </Text>
      </View>
      {origin || viewerPort.hasCoordinates ? (
        <RadiusSlider
          value={radiusKm}
          formatValue={formatRadius}
          onChange={(value) => onChange({ radiusKm: value })}
        />
      ) : (
        <Note
          tone="neutral"
          action={{ label: t('form.location.placeholder'), onPress: () => setIsPortSheetOpen(true) }}
        >
          {t('search.distance.unknownPort')}
        </Note>
      )}
      <LocationSheet
        clearable
        allowFreeText={false}
        visible={isPortSheetOpen}
        onClose={() => setIsPortSheetOpen(false)}
        title={t('search.distance.searchFrom')}
        value={origin}
        onChange={(value) => onChange({ origin: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  value: { flexGrow: 1 },
});
