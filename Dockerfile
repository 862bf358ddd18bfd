FROM node:20-alpine

WORKDIR /app
ENV NODE_ENV=production PHOTO_DIR=/data/photos

# The manifests come first, so that a source change reuses the installed layer.
COPY package.json package-lock.json .npmrc ./
COPY apps/api/package.json apps/api/
COPY packages/rules/package.json packages/rules/
RUN npm ci --omit=dev --workspace apps/api && npm cache clean --force

COPY migrations migrations
COPY packages/rules packages/rules
COPY apps/api apps/api

RUN mkdir -p /data/photos && chown node /data/photos
VOLUME /data/photos
USER node
EXPOSE 3000

CMD ["node", "apps/api/server.js"]
