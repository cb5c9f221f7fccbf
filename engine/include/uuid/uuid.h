/* The four libuuid calls that uuid-ossp needs. Version 1 uses a random node, never a MAC address. */
#include <sys/time.h>

#define uuid_t phone_uuid_t /* Darwin has a type of this name */
typedef unsigned char uuid_t[16];

/* 100 ns ticks from the Gregorian reform to 1970. */
#define GREGORIAN_OFFSET UINT64CONST(0x01B21DD213814000)

static void uuid_generate_random(uuid_t id) {
  if (!pg_strong_random(id, 16)) elog(ERROR, "could not generate random values");
  id[6] = (id[6] & 0x0f) | 0x40;
  id[8] = (id[8] & 0x3f) | 0x80;
}

static void uuid_generate_time(uuid_t id) {
  static const int shifts[8] = {24, 16, 8, 0, 40, 32, 56, 48};
  static uint64 last;
  struct timeval now;

  gettimeofday(&now, NULL);
  last = Max(now.tv_sec * UINT64CONST(10000000) + now.tv_usec * 10 + GREGORIAN_OFFSET, last + 1);
  uuid_generate_random(id);
  for (int i = 0; i < 8; i++) id[i] = last >> shifts[i];
  id[6] = (id[6] & 0x0f) | 0x10;
  id[10] |= 1;
}

static void uuid_unparse(const uuid_t id, char *text) {
  for (int i = 0; i < 16; i++)
    text += sprintf(text, (i == 4 || i == 6 || i == 8 || i == 10) ? "-%02x" : "%02x", id[i]);
}

static pg_attribute_unused() int uuid_parse(const char *text, uuid_t id) {
  for (int i = 0; i < 16; i++, text += 2) {
    if (*text == '-') text++;
    if (sscanf(text, "%2hhx", &id[i]) != 1) return -1;
  }
  return 0;
}
