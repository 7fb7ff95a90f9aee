import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { openServices } from '@/app/open-services';
import { Root } from '@/app/root';
import { reportError } from '@/utils/report-error';

// The database opens on its own thread while React starts.
const opening = openServices();
preventAutoHideAsync().catch(reportError);

registerRootComponent(() => createElement(Root, { opening }));
