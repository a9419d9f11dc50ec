import { createBaseServices } from '../../server/services/createBaseServices.js';
import { createFakePushService } from '../fakes/createFakePushService.js';

export function createDevServices(app) {
  const baseServices = createBaseServices(app);
  return { ...baseServices, pushService: createFakePushService(baseServices.firestore), isAllowedOwner: () => true };
}
