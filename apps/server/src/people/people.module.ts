import { Module } from '@nestjs/common';
import { FriendsModule } from '../friends/friends.module.ts';
import { SightingsModule } from '../sightings/sightings.module.ts';
import { PeopleController } from './people.controller.ts';
import { PeopleService } from './people.service.ts';

@Module({
  imports: [FriendsModule, SightingsModule],
  controllers: [PeopleController],
  providers: [PeopleService],
})
export class PeopleModule {}
