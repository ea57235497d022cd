import fastify from 'fastify';
import { generateRssFeed } from 'feedsmith';

import { newsFeedConfigSchema, type NewsFeedConfig } from '@phin/server/adapters/news/newsFeedConfig';
import type { Clock } from '@phin/server/clock';

import { renderArticlePage } from './articlePage';
import { listArticles, writeArticle } from './articles';
import { PUBLISHERS, type Publisher } from './publishers';

const POLL_INTERVAL_SECONDS = 30;

export interface NewsServer {
  feedConfigs: NewsFeedConfig[];
  close(): Promise<void>;
}

function renderFeed(publisher: Publisher, origin: string, time: number): string {
  const link = `${origin}/${publisher.slug}`;
  return generateRssFeed({
    title: publisher.source,
    description: `Tin mới trên ${publisher.source}`,
    link,
    items: listArticles(publisher, time).map((article) => ({
      guid: { value: String(article.sequenceNumber), isPermaLink: false },
      title: article.headline,
      description: `<p>${article.summary}</p>`,
      link: `${link}/articles/${article.sequenceNumber}`,
      pubDate: new Date(article.publishedAt),
    })),
  });
}

/** Serves invented RSS feeds and their article pages on loopback. A fixed `port` can be forwarded to a phone. */
export async function startNewsServer({ clock, port = 0 }: { clock: Clock; port?: number }): Promise<NewsServer> {
  const app = fastify({ forceCloseConnections: true });
  for (const publisher of PUBLISHERS) {
    app.get(`/${publisher.slug}/rss`, (_request, reply) =>
      reply
        .type('application/rss+xml; charset=utf-8')
        .send(renderFeed(publisher, app.listeningOrigin, clock.getTime())),
    );
    app.get<{ Params: { number: string } }>(`/${publisher.slug}/articles/:number(^\\d{1,7}$)`, (request, reply) => {
      const article = writeArticle(publisher, Number(request.params.number));
      return reply.type('text/html; charset=utf-8').send(renderArticlePage(publisher, article));
    });
  }

  const origin = await app.listen({ host: '127.0.0.1', port });
  return {
    feedConfigs: PUBLISHERS.map(({ slug, source, category }) =>
      newsFeedConfigSchema.parse({
        url: `${origin}/${slug}/rss`,
        source,
        category,
        pollIntervalSeconds: POLL_INTERVAL_SECONDS,
      }),
    ),
    close: () => app.close(),
  };
}
