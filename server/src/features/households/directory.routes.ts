import type { directoryEndpoints } from '@menkou/contract';
import { isStaff } from '../../actor';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { listBuildings } from './communities.repository';
import { listHomeIdsWithoutApp, listHomes } from './households.repository';

export function createDirectoryRoutes({ db }: Context): Routes<typeof directoryEndpoints> {
  return {
    getDirectory: (_input, actor) => ({
      buildings: listBuildings(db, actor.communityId),
      homes: listHomes(db, actor.communityId),
      homeIdsWithoutApp: isStaff(actor) ? listHomeIdsWithoutApp(db, actor.communityId) : [],
    }),
  };
}
