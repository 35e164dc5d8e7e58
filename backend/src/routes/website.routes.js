import path from 'node:path';
import express from 'express';
import expressStaticGzip from 'express-static-gzip';

const CONTENT_HASHED_PATH = /^\/(_expo|assets)\//;

function setCacheControl(response) {
  const isImmutable = CONTENT_HASHED_PATH.test(response.req.path);
  response.setHeader(
    'Cache-Control',
    isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

/** Serves the precompressed single-page export in `websiteDirectory`. */
export function createWebsiteRouter(websiteDirectory) {
  const serveFile = expressStaticGzip(websiteDirectory, {
    enableBrotli: true,
    orderPreference: ['br'],
    // Asset paths mirror package paths, which can contain dot-prefixed directories.
    serveStatic: { dotfiles: 'allow', redirect: false, setHeaders: setCacheControl },
  });

  function serveIndexPage(request, response, next) {
    if (path.extname(request.path) || CONTENT_HASHED_PATH.test(request.path)) return next();
    request.url = '/index.html';
    serveFile(request, response, next);
  }

  return express.Router().get('/{*path}', serveFile, serveIndexPage);
}
