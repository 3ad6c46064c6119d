import { fillSmsTemplate } from '@foilio/domain/smsTemplate';
import { toInstant, type Instant } from '@foilio/domain/time/instant';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import type { messages } from '../../core/i18n/en/today/messages';
import { useStylist } from '../../core/session/useStylist';
import { getPublicPageUrl } from '../shareLink/publicPageUrl';

type SmsTemplateName = keyof typeof messages.smsTemplates;

/** Fills the built-in templates. `start` defaults to the current time. */
export function useSmsBody() {
  const { t } = useTranslation();
  const { clock, configuration } = useDevice();
  const stylist = useStylist();

  return function createSmsBody(
    templateName: SmsTemplateName,
    name: string,
    start: Instant = toInstant(clock.getNowMs()),
  ): string {
    const pageUrl = getPublicPageUrl(configuration.serverUrl, stylist.handle);
    const template = t(`today.messages.smsTemplates.${templateName}`, { pageUrl });
    return fillSmsTemplate(template, stylist, { name, start });
  };
}
