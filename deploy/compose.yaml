# Put the settings in deploy/.env, with a POSTGRES_PASSWORD of letters and digits, and run: docker compose up --build -d
name: rentlark

services:
  app:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    env_file: .env
    environment:
      DATABASE_URL: postgres://rentlark:${POSTGRES_PASSWORD:?}@database/rentlark
      HOST: 0.0.0.0
      PORT: 4000
      MEDIA_DIRECTORY: /var/lib/rentlark/media
      TRUST_PROXY: ${TRUST_PROXY:-1}
    ports:
      # Only a reverse proxy on this host can connect; see nginx.conf.
      - 127.0.0.1:4000:4000
    volumes:
      - media:/var/lib/rentlark/media
    depends_on:
      database:
        condition: service_healthy
    restart: unless-stopped
    stop_grace_period: 60s

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: rentlark
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=rentlark]
      interval: 5s
      retries: 24
    shm_size: 256mb
    restart: unless-stopped

volumes:
  database:
  media:
