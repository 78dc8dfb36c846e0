import type { PhoneServices } from '../../services/PhoneServices';

export type WearOsServices = Pick<
  PhoneServices,
  'bleCentral' | 'lanClient' | 'secretStore' | 'fileStore' | 'cryptoProvider' | 'lifecycle'
>;
