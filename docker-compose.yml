# Needs DOMAIN and POSTGRES_PASSWORD in a .env file beside it: see docs/deployment.md.
name: insulin-patch-companion

services:
  db:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_DB: companion
      POSTGRES_USER: companion
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    healthcheck:
      # Over TCP, because the server that sets up a new database listens only on a socket.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=companion]
      interval: 5s
      retries: 12
    shm_size: 256mb
    volumes:
      - database:/var/lib/postgresql/data
    networks: [storage]

  server:
    build: .
    restart: unless-stopped
    init: true
    environment:
      # The password stays out of the address, where some characters would need escaping.
      DATABASE_URL: postgres://companion@db/companion
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
      # Safe only while no port is published here, so that every request comes through Caddy.
      TRUST_PROXY: '1'
    depends_on:
      db:
        condition: service_healthy
    ulimits:
      nofile: 65536
    networks: [storage, front]

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:?Set it in .env}
    ports:
      - '80:80'
      - '443:443'
    depends_on: [server]
    ulimits:
      nofile: 65536
    volumes:
      - ./deploy/Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    networks: [front]

networks:
  front:
    # Without it, Docker relays IPv6 clients from one address, and they share its login limits.
    enable_ipv6: true
  storage:
    internal: true

volumes:
  database:
  certificates:
