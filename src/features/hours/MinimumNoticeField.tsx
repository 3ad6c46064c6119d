import { useTranslation } from 'react-i18next';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useStylist } from '../../core/session/useStylist';
import { SelectField } from '../../ui/forms/SelectField';

const NOTICE_OPTIONS_HOURS = [0, 1, 2, 4, 12, 24, 48, 72, 168];

/** Saves on each change. */
export function MinimumNoticeField() {
  const { t } = useTranslation();
  const stylist = useStylist();
  const saveNotice = useWriteMutation((writer, minimumNoticeHours: number) =>
    writer.update('stylist', stylist.id, { minimumNoticeHours }),
  );

  function formatNotice(hourCount: number): string {
    if (hourCount === 0) return t('today.hours.notice.none');
    return hourCount % 24 === 0
      ? t('today.hours.notice.days', { count: hourCount / 24 })
      : t('today.hours.notice.hours', { count: hourCount });
  }

  return (
    <SelectField
      label={t('today.hours.notice.label')}
      hint={t('today.hours.notice.hint')}
      options={NOTICE_OPTIONS_HOURS.map(value => ({ value, label: formatNotice(value) }))}
      value={stylist.minimumNoticeHours}
      valueText={formatNotice(stylist.minimumNoticeHours)}
      onChange={hourCount => saveNotice.mutate(hourCount)}
    />
  );
}
