import { catalog } from './catalog';
import { collection } from './collection';
import { common } from './common';
import { downloads } from './downloads';
import { errors } from './errors';
import { map } from './map';
import { nearby } from './nearby';
import { passport } from './passport';
import { paywall } from './paywall';
import { place } from './place';
import { saved } from './saved';
import { settings } from './settings';
import { share } from './share';
import { signIn } from './sign-in';
import { sync } from './sync';
import { visit } from './visit';

export const en = {
  catalog,
  collection,
  common,
  downloads,
  errors,
  map,
  nearby,
  passport,
  paywall,
  place,
  saved,
  settings,
  share,
  signIn,
  sync,
  visit,
};
