/*
 * Descriptors are the app's real ones, counted when inherited. PostgreSQL gets only a share of
 * them, so that its sessions can never leave the app without.
 */
#include "internal.h"
#include <stdarg.h>
#include <sys/resource.h>
#include <sys/socket.h>
#include <sys/uio.h>

enum { NOT_HELD, INHERITED_BY_CHILDREN, CLOSED_ON_SPAWN };
/* Kept from the sessions for the checkpointer and its like; and what a session needs to begin. */
enum { KEPT_FOR_UPKEEP = 32, NEEDED_BY_A_SESSION = 24 };

static unsigned short holders[MAX_DESCRIPTORS];
static int budget, in_use;

void rt_budget_descriptors(void) {
  struct rlimit limit;
  getrlimit(RLIMIT_NOFILE, &limit);
  if (limit.rlim_cur < MAX_DESCRIPTORS) {
    struct rlimit raised = {limit.rlim_max < MAX_DESCRIPTORS ? limit.rlim_max : MAX_DESCRIPTORS, limit.rlim_max};
    if (setrlimit(RLIMIT_NOFILE, &raised) == 0) limit = raised;
  }
  budget = (limit.rlim_cur < MAX_DESCRIPTORS ? limit.rlim_cur : MAX_DESCRIPTORS) * 3 / 4;
}

static int left_for(const Process *process) {
  return budget - in_use - (process->is_session ? KEPT_FOR_UPKEEP : 0);
}

/* At EMFILE PostgreSQL closes files that it has cached, and tries again. */
int rt_own(int descriptor, bool close_on_spawn) {
  if (descriptor < 0) return descriptor;
  if (descriptor >= MAX_DESCRIPTORS || left_for(rt_current) <= 0) {
    close(descriptor);
    return FAIL(EMFILE);
  }
  in_use++;
  holders[descriptor] = 1;
  rt_current->descriptors[descriptor] = close_on_spawn ? CLOSED_ON_SPAWN : INHERITED_BY_CHILDREN;
  return descriptor;
}

static bool holds(const Process *process, int descriptor) {
  return descriptor >= 0 && descriptor < MAX_DESCRIPTORS && process->descriptors[descriptor];
}

/* Never closes one of the app's. */
static int disown(Process *process, int descriptor) {
  if (!holds(process, descriptor)) return FAIL(EBADF);
  process->descriptors[descriptor] = NOT_HELD;
  if (--holders[descriptor]) return 0;
  in_use--;
  return close(descriptor);
}

int rt_inherit_descriptors(Process *child, Process *parent) {
  child->wake_pipe[0] = -1;
  if (child->is_session && left_for(child) < NEEDED_BY_A_SESSION) return FAIL(EMFILE);
  if (pipe(child->wake_pipe)) return -1;
  in_use += 2;
  for (int descriptor = 0; parent && descriptor < MAX_DESCRIPTORS; descriptor++) {
    if (parent->descriptors[descriptor] != INHERITED_BY_CHILDREN) continue;
    child->descriptors[descriptor] = INHERITED_BY_CHILDREN;
    holders[descriptor]++;
  }
  return 0;
}

void rt_close_descriptors(Process *process) {
  for (int descriptor = 0; descriptor < MAX_DESCRIPTORS; descriptor++)
    if (process->descriptors[descriptor]) disown(process, descriptor);
  if (process->wake_pipe[0] < 0) return;
  close(process->wake_pipe[0]);
  close(process->wake_pipe[1]);
  in_use -= 2;
}

int op_close(int descriptor) { return disown(rt_current, descriptor); }
int op_dup(int descriptor) { return rt_own(dup(descriptor), false); }

int op_pipe(int ends[2]) {
  if (pipe(ends)) return -1;
  int reading = rt_own(ends[0], false), writing = rt_own(ends[1], false);
  if (reading < 0 || writing < 0) {
    op_close(reading);
    op_close(writing);
    return FAIL(EMFILE);
  }
#ifdef F_SETNOSIGPIPE
  fcntl(writing, F_SETNOSIGPIPE, 1);
#endif
  return 0;
}

int op_socket(int domain, int type, int protocol) { return rt_own(socket(domain, type, protocol), false); }

int op_listen(int listener, int backlog) {
#ifdef SO_NOSIGPIPE
  /* Inherited by accepted sockets, on which setting it can fail if the peer has already left. */
  if (setsockopt(listener, SOL_SOCKET, SO_NOSIGPIPE, &(int){1}, sizeof(int))) return -1;
#endif
  /* accept must not block while it has the turn. */
  return fcntl(listener, F_SETFL, O_NONBLOCK) ? -1 : listen(listener, backlog);
}

int op_accept(int listener, struct sockaddr *address, socklen_t *length) {
  return rt_own(accept(listener, address, length), false);
}

/* Must stay variadic, like op_open: Apple's arm64 passes "..." on the stack. */
int op_fcntl(int descriptor, int command, ...) {
  va_list arguments;
  va_start(arguments, command);
  /* Wide enough for the commands that take a pointer. */
  intptr_t argument = command == F_GETFD || command == F_GETFL ? 0 : va_arg(arguments, intptr_t);
  va_end(arguments);
  if (command == F_SETFD && holds(rt_current, descriptor)) {
    rt_current->descriptors[descriptor] = argument & FD_CLOEXEC ? CLOSED_ON_SPAWN : INHERITED_BY_CHILDREN;
    return 0;
  }
  return fcntl(descriptor, command, argument);
}

ssize_t op_pread(int descriptor, void *buffer, size_t bytes, off_t offset) {
  rt_yield_point();
  return pread(descriptor, buffer, bytes, offset);
}

ssize_t op_pwrite(int descriptor, const void *buffer, size_t bytes, off_t offset) {
  rt_yield_point();
  return pwrite(descriptor, buffer, bytes, offset);
}

ssize_t op_pwritev(int descriptor, const struct iovec *parts, int count, off_t offset) {
  rt_yield_point();
  return pwritev(descriptor, parts, count, offset);
}
