import SystemPicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../core/device/components.types';
import { Button } from '../ui/components/Button';
import { Sheet } from '../ui/overlays/Sheet';
import { useTheme } from '../ui/theme';
import {
  formatPickerValue,
  parsePickerValue,
  PICKER_MINUTE_INTERVAL,
  PICKER_TIME_ZONE,
} from './pickerValue';

/** iOS has no picker dialog, so its calendar or time wheel is shown in the app's own sheet. */
export function DateTimePickerSheet(props: DateTimePickerProps) {
  const { mode, title, value, uses24HourClock, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const theme = useTheme();
  const [instant, setInstant] = useState(() => parsePickerValue(mode, value));
  // The wheel has no 24-hour option. It follows its locale.
  const timeLocale = uses24HourClock ? 'en_GB' : 'en_US';

  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <SystemPicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={mode === 'time' ? timeLocale : undefined}
        value={instant}
        minuteInterval={PICKER_MINUTE_INTERVAL}
        timeZoneName={PICKER_TIME_ZONE}
        themeVariant={theme.isDark ? 'dark' : 'light'}
        accentColor={theme.colors.accentText}
        style={styles.picker}
        onValueChange={(_event, newInstant) => setInstant(newInstant)}
      />
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(formatPickerValue(mode, instant))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
