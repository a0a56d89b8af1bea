# Build from the repository's root: docker build -f deploy/Dockerfile -t rentlark .
FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts --workspace @rentlark/backend --workspace @rentlark/frontend
RUN npm run build
RUN npm ci --ignore-scripts --omit=dev --workspace @rentlark/backend
RUN mkdir -p /release backend/node_modules \
  && rm -r node_modules/@rentlark \
  && cp -r --parents node_modules backend/node_modules backend/package.json backend/dist backend/migrations frontend/dist /release

FROM node:24-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 MEDIA_DIRECTORY=/var/lib/rentlark/media
WORKDIR /opt/rentlark
COPY --from=build /release .
RUN mkdir -p "$MEDIA_DIRECTORY" && chown node "$MEDIA_DIRECTORY"
USER node
VOLUME /var/lib/rentlark/media
EXPOSE 4000
HEALTHCHECK --start-period=60s CMD ["node", "--eval", "fetch('http://127.0.0.1:4000/api/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "backend/dist/index.js"]
