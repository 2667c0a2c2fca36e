import { Linking } from 'react-native';
import { ignoreError } from '../../domain/errors';

/** Hands a number to the phone's own dialler. A tablet has none, and nothing happens. */
export function openPhoneDialler(number: string): void {
  // A comma makes the dialler pause before an extension.
  const digits = number
    .normalize('NFKC')
    .replace(/#|分機|ext/i, ',')
    .replace(/[^\d+,]/g, '');
  Linking.openURL(`tel:${digits}`).catch(ignoreError);
}
