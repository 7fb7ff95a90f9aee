import { useEffect, useState } from 'react';

import type { Services } from '@/context/services';
import { type StorageFailureKind, toStorageFailure } from '@/services/database/storage-failure';
import { reportError } from '@/utils/report-error';

interface Launch {
  services?: Services;
  failure?: StorageFailureKind;
}

/** Today shows as soon as its dates are read; the check of the whole file follows behind it. */
export function useLaunch(opening: Promise<Services>): Launch {
  const [launch, setLaunch] = useState<Launch>({});

  useEffect(() => {
    opening
      .then((services) => {
        setLaunch({ services });
        return services.store.verify();
      })
      .catch((error: unknown) => {
        reportError(error);
        setLaunch({ failure: toStorageFailure(error).kind });
      });
  }, [opening]);

  return launch;
}
