import type { DeviceInfo, PhoneLinks } from './types';

export function createPhoneLinks(
  operatingSystem: DeviceInfo['operatingSystem'],
  openUrl: (url: string) => Promise<unknown>
): PhoneLinks {
  // Android follows RFC 5724. Messages on iOS expects "&" before the body.
  const bodySeparator = operatingSystem === 'ios' ? '&' : '?';
  return {
    async openDialer(phoneNumber) {
      await openUrl(`tel:${phoneNumber}`);
    },
    async openTextMessage(phoneNumber, body) {
      await openUrl(
        `sms:${phoneNumber}${bodySeparator}body=${encodeURIComponent(body)}`
      );
    },
  };
}
