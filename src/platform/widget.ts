import { Linking, Platform } from 'react-native';

import type { WidgetHost } from '../services';
import identity from '../widget/identity.json';
import { publishAndroidWidget } from './androidWidget';
import { publishIosWidget } from './iosWidget';

export const widget: WidgetHost = {
  publish: Platform.OS === 'ios' ? publishIosWidget : publishAndroidWidget,
  // A cold start needs no handling: the app opens on the Card tab.
  subscribeToTaps(listener) {
    const subscription = Linking.addEventListener(
      'url',
      ({ url }) => url.startsWith(identity.url) && listener(),
    );
    return () => subscription.remove();
  },
};
