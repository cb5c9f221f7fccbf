/* Each process's heap and handles, which are given back when it ends, within one budget for all. */
#include "internal.h"

/* Over the budget, smaller requests still get this much, so that the error can be reported. */
#define SMALL_REQUEST (128 << 10)
#define SMALL_REQUEST_SLACK (32 << 20)

size_t rt_memory_budget;
static size_t bytes_in_use;

static void link_into(Holding *list, Holding *holding) {
  holding->previous = list;
  holding->next = list->next;
  holding->next->previous = list->next = holding;
}

static void unlink_holding(Holding *holding) {
  holding->previous->next = holding->next;
  holding->next->previous = holding->previous;
}

static bool can_afford(size_t bytes) {
  size_t limit = rt_memory_budget + (bytes < SMALL_REQUEST ? SMALL_REQUEST_SLACK : 0);
  if (bytes <= limit && bytes_in_use <= limit - bytes) return true;
  errno = ENOMEM;
  return false;
}

/* `alignment` is a power of two, or 1 for the usual. */
static void *allocate(Process *owner, size_t bytes, size_t alignment) {
  char *allocation = can_afford(bytes) ? malloc(sizeof(Holding) + bytes + alignment - 1) : NULL;
  if (!allocation) return NULL;
  Holding *header = (Holding *)(allocation + (-(uintptr_t)(allocation + sizeof(Holding)) & (alignment - 1)));
  header->allocation = allocation;
  header->bytes = bytes;
  bytes_in_use += bytes;
  link_into(&owner->heap, header);
  return header + 1;
}

void *rt_allocate(Process *owner, size_t bytes) { return allocate(owner, bytes, 1); }

/* For OpenSSL, which never reallocates such a block. */
int op_posix_memalign(void **block, size_t alignment, size_t bytes) {
  return (*block = allocate(rt_current, bytes, alignment)) ? 0 : ENOMEM;
}

void *op_malloc(size_t bytes) {
  rt_yield_point();
  return rt_allocate(rt_current, bytes);
}

void *op_calloc(size_t count, size_t size) {
  size_t bytes;
  void *block = op_malloc(__builtin_mul_overflow(count, size, &bytes) ? SIZE_MAX : bytes);
  return block ? memset(block, 0, bytes) : NULL;
}

void op_free(void *block) {
  if (!block) return;
  Holding *header = (Holding *)block - 1;
  bytes_in_use -= header->bytes;
  unlink_holding(header);
  free(header->allocation);
}

void *op_realloc(void *block, size_t bytes) {
  if (!block) return op_malloc(bytes);
  Holding *header = (Holding *)block - 1;
  size_t before = header->bytes;
  if (bytes > before && !can_afford(bytes - before)) return NULL;
  if (!(header = realloc(header, sizeof *header + bytes))) return NULL;
  header->previous->next = header->next->previous = header->allocation = header;
  header->bytes = bytes;
  bytes_in_use = bytes_in_use - before + bytes;
  return header + 1;
}

char *op_strdup(const char *text) {
  char *copy = op_malloc(strlen(text) + 1);
  return copy ? strcpy(copy, text) : NULL;
}

/* Passes NULL through. If the object cannot be noted, it is released and NULL returned. */
void *rt_hold(void *object, void (*release)(void *)) {
  if (!object) return NULL;
  Holding *holding = malloc(sizeof *holding);
  if (!holding) {
    release(object);
    errno = ENOMEM;
    return NULL;
  }
  *holding = (Holding){.object = object, .release = release};
  link_into(&rt_current->handles, holding);
  return object;
}

/* False if this process does not hold it. */
bool rt_let_go(void *object) {
  Holding *list = &rt_current->handles, *holding = list->next;
  while (holding != list && holding->object != object) holding = holding->next;
  if (holding == list) return false;
  unlink_holding(holding);
  free(holding);
  return true;
}

void rt_begin_holdings(Process *process) {
  process->heap.previous = process->heap.next = &process->heap;
  process->handles.previous = process->handles.next = &process->handles;
}

void rt_release_holdings(Process *process) {
  for (Holding *holding; (holding = process->handles.next) != &process->handles; free(holding)) {
    unlink_holding(holding);
    holding->release(holding->object);
  }
  while (process->heap.next != &process->heap) op_free(process->heap.next + 1);
}
