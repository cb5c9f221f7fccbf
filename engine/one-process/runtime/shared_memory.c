/*
 * System V shared memory, on anonymous mappings. It is outside the memory budget: PostgreSQL
 * crashes when the memory for its statistics cannot grow.
 */
#include "internal.h"
#include <sys/ipc.h>
#include <sys/mman.h>
#include <sys/shm.h>

typedef struct Segment {
  struct Segment *next;
  int id, attachments;
  key_t key;
  bool removed;
  size_t bytes;
  void *address;
} Segment;

static Segment *segments;

static void unmap_unreachable(void) {
  for (Segment **link = &segments, *segment; (segment = *link);) {
    if (!segment->removed || segment->attachments) {
      link = &segment->next;
      continue;
    }
    *link = segment->next;
    munmap(segment->address, segment->bytes);
    free(segment);
  }
}

/* For what a killed server left behind. */
void rt_clear_shared_memory(void) {
  for (Segment *segment = segments; segment; segment = segment->next) segment->removed = true;
  unmap_unreachable();
}

static void detach(void *address) {
  for (Segment *segment = segments; segment; segment = segment->next)
    if (segment->address == address) segment->attachments--;
  unmap_unreachable();
}

static Segment *find(int id) {
  Segment *segment = segments;
  while (segment && segment->id != id) segment = segment->next;
  if (!segment) errno = EINVAL;
  return segment;
}

int op_shmget(key_t key, size_t bytes, int flags) {
  static int last_id;
  for (Segment *segment = segments; segment; segment = segment->next)
    if (segment->key == key && !segment->removed) return flags & IPC_EXCL ? FAIL(EEXIST) : segment->id;
  if (!(flags & IPC_CREAT)) return FAIL(ENOENT);

  void *address = mmap(NULL, bytes, PROT_READ | PROT_WRITE, MAP_PRIVATE | MAP_ANON, -1, 0);
  if (address == MAP_FAILED) return FAIL(ENOMEM);
  Segment *segment = malloc(sizeof *segment);
  if (!segment) {
    munmap(address, bytes);
    return FAIL(ENOMEM);
  }
  last_id = last_id % INT_MAX + 1;
  *segment = (Segment){.next = segments, .id = last_id, .key = key, .bytes = bytes, .address = address};
  segments = segment;
  return last_id;
}

void *op_shmat(int id, const void *wanted, int flags) {
  Segment *segment = find(id);
  if (!segment) return (void *)-1;
  segment->attachments++;
  return rt_hold(segment->address, detach) ?: (void *)-1;
}

int op_shmdt(void *address) {
  if (!rt_let_go(address)) return FAIL(EINVAL);
  detach(address);
  return 0;
}

int op_shmctl(int id, int command, struct shmid_ds *status) {
  Segment *segment = find(id);
  if (!segment) return -1;
  if (command == IPC_STAT) *status = (struct shmid_ds){.shm_segsz = segment->bytes, .shm_nattch = segment->attachments};
  if (command == IPC_RMID) segment->removed = true;
  unmap_unreachable();
  return 0;
}
