import { account } from './account';
import { activity } from './activity';
import { agenda } from './agenda';
import { applications } from './applications';
import { auth } from './auth';
import { bookings } from './bookings';
import { cards } from './cards';
import { chat } from './chat';
import { common } from './common';
import { discover } from './discover';
import { equipment } from './equipment';
import { events } from './events';
import { listings } from './listings';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { offers } from './offers';
import { orders } from './orders';
import { photos } from './photos';
import { profile } from './profile';
import { projects } from './projects';
import { reviews } from './reviews';
import { safety } from './safety';
import { services } from './services';
import { settings } from './settings';

export const uk = {
  account,
  activity,
  agenda,
  applications,
  auth,
  bookings,
  cards,
  chat,
  common,
  discover,
  equipment,
  events,
  listings,
  moderation,
  notifications,
  offers,
  orders,
  photos,
  profile,
  projects,
  reviews,
  safety,
  services,
  settings,
};
