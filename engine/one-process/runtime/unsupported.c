/* Reached only by the log collector, POSIX shared memory, outgoing connections, ident and RADIUS. */
#include "internal.h"

static void *no_stream(void) {
  errno = ENOSYS;
  return NULL;
}

pid_t op_fork(void) { return FAIL(ENOSYS); }
int op_dup2(int from, int to) { return FAIL(ENOSYS); }
int op_shm_open(const char *name, int flags, ...) { return FAIL(ENOSYS); }
int op_shm_unlink(const char *name) { return FAIL(ENOSYS); }
int op_select(int count, void *read, void *write, void *error, void *timeout) { return FAIL(ENOSYS); }
int op_connect(int socket, const void *address, unsigned length) { return FAIL(ENOSYS); }
ssize_t op_sendto(int socket, const void *data, size_t bytes, int flags, const void *to, unsigned length) {
  return FAIL(ENOSYS);
}
FILE *op_fdopen(int descriptor, const char *mode) { return no_stream(); }
FILE *op_freopen(const char *path, const char *mode, FILE *stream) { return no_stream(); }
