import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { formatNumber, getVietnamTimeParts } from '@phin/core';

import { createSeed, getUniformNoise } from '../market/noise';
import type { Publisher } from './publishers';
import { selectInRotation, type Story } from './stories/story';

/** Indexed by the current quarter. */
const PREVIOUS_QUARTERS = ['IV', 'I', 'II', 'III'];

export interface Article extends Story {
  sequenceNumber: number;
  publishedAt: number;
}

/** Article `sequenceNumber` appears in that interval since 1970, so it is the same after a restart. */
export function writeArticle(publisher: Publisher, sequenceNumber: number): Article {
  const seed = createSeed(publisher.slug, sequenceNumber);
  const generateInteger = (index: number, min: number, max: number): number =>
    min + Math.floor(getUniformNoise(seed, index) * (max - min + 1));

  const intervalStart = sequenceNumber * publisher.intervalHours * millisecondsInHour;
  const publishedAt = intervalStart + generateInteger(0, 0, publisher.intervalHours * 60 - 1) * millisecondsInMinute;
  const { year, month } = getVietnamTimeParts(publishedAt);
  const story = publisher.writeStory(sequenceNumber, {
    percent: generateInteger(1, 6, 35),
    count: generateInteger(2, 2, 9),
    amount: formatNumber(generateInteger(3, 30, 400) * 10, 'vi', 0),
    quarter: selectInRotation(PREVIOUS_QUARTERS, Math.floor((month - 1) / 3)),
    year,
  });
  return { ...story, sequenceNumber, publishedAt };
}

/** Returns the articles in the publisher's feed at `time`, newest first. */
export function listArticles(publisher: Publisher, time: number): Article[] {
  const latestNumber = Math.floor(time / (publisher.intervalHours * millisecondsInHour));
  return Array.from({ length: publisher.articleCount + 1 }, (_, index) => writeArticle(publisher, latestNumber - index))
    .filter((article) => article.publishedAt <= time)
    .slice(0, publisher.articleCount);
}
