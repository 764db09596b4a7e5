import { FakePhone } from '../../fakes/fakePhone';

class NativePhone extends FakePhone {
  areLocationServicesOn = true;
  /** The deep link of the notification whose tap launches the app. */
  launchDeepLink: string | null = null;
}

/** The state behind the mocked native modules. Each test gets a new one. */
export let phone = new NativePhone();

export function replacePhone() {
  phone = new NativePhone();
}
