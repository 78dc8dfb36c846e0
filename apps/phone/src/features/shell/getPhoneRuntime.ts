import { createI18n } from '@reader/common/src/i18n/createI18n';
import { resources } from '../../i18n/resources';
import type { PhoneServices } from '../../services/PhoneServices';
import { type PhoneRuntime, startPhoneRuntime } from './PhoneRuntime';

const runtimesByServices = new WeakMap<PhoneServices, Promise<PhoneRuntime>>();

/**
 * The screens and the background task share one runtime, so that the database has one writer.
 * After a rejection, the next call starts it again.
 */
export function getPhoneRuntime(services: PhoneServices): Promise<PhoneRuntime> {
  let runtime = runtimesByServices.get(services);
  if (!runtime) {
    runtime = startPhoneRuntime(services, createI18n(services.system.locale, resources));
    runtime.catch(() => runtimesByServices.delete(services));
    runtimesByServices.set(services, runtime);
  }
  return runtime;
}
