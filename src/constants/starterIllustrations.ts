import sushi from '@lobehub/fluent-emoji-3d/assets/1f363.webp';
import horrorFilms from '@lobehub/fluent-emoji-3d/assets/1f47b.webp';
import rainOnWindow from '@lobehub/fluent-emoji-3d/assets/1f327-fe0f.webp';
import mahjong from '@lobehub/fluent-emoji-3d/assets/1f004.webp';
import karaoke from '@lobehub/fluent-emoji-3d/assets/1f3a4.webp';
import beach from '@lobehub/fluent-emoji-3d/assets/1f3d6-fe0f.webp';
import cilantro from '@lobehub/fluent-emoji-3d/assets/1f33f.webp';
import ikea from '@lobehub/fluent-emoji-3d/assets/1f6cb-fe0f.webp';
import plushToys from '@lobehub/fluent-emoji-3d/assets/1f9f8.webp';
import cats from '@lobehub/fluent-emoji-3d/assets/1f408.webp';
import hotPot from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import sciFiFilms from '@lobehub/fluent-emoji-3d/assets/1f680.webp';
import mondayAlarm from '@lobehub/fluent-emoji-3d/assets/23f0.webp';
import jigsawPuzzles from '@lobehub/fluent-emoji-3d/assets/1f9e9.webp';
import jazz from '@lobehub/fluent-emoji-3d/assets/1f3b7.webp';
import camping from '@lobehub/fluent-emoji-3d/assets/1f3d5-fe0f.webp';
import bubbleTea from '@lobehub/fluent-emoji-3d/assets/1f9cb.webp';
import lego from '@lobehub/fluent-emoji-3d/assets/1f9f1.webp';
import filmCameras from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import unexpectedPhoneCall from '@lobehub/fluent-emoji-3d/assets/1f4de.webp';
import pineappleOnPizza from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import romanticComedies from '@lobehub/fluent-emoji-3d/assets/1f498.webp';
import chess from '@lobehub/fluent-emoji-3d/assets/265f-fe0f.webp';
import classicalMusic from '@lobehub/fluent-emoji-3d/assets/1f3bb.webp';
import museums from '@lobehub/fluent-emoji-3d/assets/1f3db-fe0f.webp';
import horoscopes from '@lobehub/fluent-emoji-3d/assets/1f52e.webp';
import blackCoffee from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import mcdonalds from '@lobehub/fluent-emoji-3d/assets/1f35f.webp';
import scentedCandles from '@lobehub/fluent-emoji-3d/assets/1f56f-fe0f.webp';
import firstSnow from '@lobehub/fluent-emoji-3d/assets/2744-fe0f.webp';
import superheroFilms from '@lobehub/fluent-emoji-3d/assets/1f9b8.webp';
import escapeRooms from '@lobehub/fluent-emoji-3d/assets/1f5dd-fe0f.webp';
import heavyMetal from '@lobehub/fluent-emoji-3d/assets/1f3b8.webp';
import themeParks from '@lobehub/fluent-emoji-3d/assets/1f3a2.webp';
import chiliPeppers from '@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp';
import nintendo from '@lobehub/fluent-emoji-3d/assets/1f3ae.webp';
import paperBooks from '@lobehub/fluent-emoji-3d/assets/1f4da.webp';
import wakingUpFromNap from '@lobehub/fluent-emoji-3d/assets/1f634.webp';
import documentaries from '@lobehub/fluent-emoji-3d/assets/1f3a5.webp';
import boardGames from '@lobehub/fluent-emoji-3d/assets/1f3b2.webp';
import hipHop from '@lobehub/fluent-emoji-3d/assets/1f3a7.webp';
import nightMarkets from '@lobehub/fluent-emoji-3d/assets/1f3ee.webp';
import darkChocolate from '@lobehub/fluent-emoji-3d/assets/1f36b.webp';
import starbucks from '@lobehub/fluent-emoji-3d/assets/1f964.webp';
import mechanicalKeyboards from '@lobehub/fluent-emoji-3d/assets/2328-fe0f.webp';
import momentOfTakeoff from '@lobehub/fluent-emoji-3d/assets/1f6eb.webp';
import animatedFilms from '@lobehub/fluent-emoji-3d/assets/1f3a8.webp';
import gym from '@lobehub/fluent-emoji-3d/assets/1f4aa.webp';
import dogs from '@lobehub/fluent-emoji-3d/assets/1f415.webp';
import lateNightWalk from '@lobehub/fluent-emoji-3d/assets/1f319.webp';

import type { StarterName } from '../domain/starterEntries';

export const STARTER_ILLUSTRATIONS: Record<StarterName, number> = {
  Sushi: sushi,
  'Horror films': horrorFilms,
  'Rain on the window': rainOnWindow,
  Mahjong: mahjong,
  Karaoke: karaoke,
  'The beach': beach,
  Cilantro: cilantro,
  IKEA: ikea,
  'Plush toys': plushToys,
  Cats: cats,
  'Hot pot': hotPot,
  'Sci-fi films': sciFiFilms,
  'Monday alarm': mondayAlarm,
  'Jigsaw puzzles': jigsawPuzzles,
  Jazz: jazz,
  Camping: camping,
  'Bubble tea': bubbleTea,
  LEGO: lego,
  'Film cameras': filmCameras,
  'An unexpected phone call': unexpectedPhoneCall,
  'Pineapple on pizza': pineappleOnPizza,
  'Romantic comedies': romanticComedies,
  Chess: chess,
  'Classical music': classicalMusic,
  Museums: museums,
  Horoscopes: horoscopes,
  'Black coffee': blackCoffee,
  'McDonald’s': mcdonalds,
  'Scented candles': scentedCandles,
  'The first snow': firstSnow,
  'Superhero films': superheroFilms,
  'Escape rooms': escapeRooms,
  'Heavy metal': heavyMetal,
  'Theme parks': themeParks,
  'Chili peppers': chiliPeppers,
  Nintendo: nintendo,
  'Paper books': paperBooks,
  'Waking up from a nap': wakingUpFromNap,
  Documentaries: documentaries,
  'Board games': boardGames,
  'Hip-hop': hipHop,
  'Night markets': nightMarkets,
  'Dark chocolate': darkChocolate,
  Starbucks: starbucks,
  'Mechanical keyboards': mechanicalKeyboards,
  'The moment of takeoff': momentOfTakeoff,
  'Animated films': animatedFilms,
  'The gym': gym,
  Dogs: dogs,
  'A late-night walk': lateNightWalk,
};
