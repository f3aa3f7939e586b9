import { idSchema, speciesIdSchema } from '@kievit/domain';
import { Param } from '@nestjs/common';

export const IdParam = (name = 'id') => Param(name, { schema: idSchema });
export const SpeciesIdParam = () => Param('speciesId', { schema: speciesIdSchema });
