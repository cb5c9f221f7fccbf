/* The calls that block, each of which lets another process have the turn. */
#include "internal.h"
#include <poll.h>

int op_poll(struct pollfd *wanted, nfds_t count, int timeout) {
  Process *self = rt_current;
  /* A copy, since `wanted` may lie in the swapped sections. */
  struct pollfd watched[count + 1];
  memcpy(watched, wanted, count * sizeof *wanted);
  watched[count] = (struct pollfd){.fd = self->wake_pipe[0], .events = POLLIN};

  rt_lock();
  bool has_signal = rt_deliverable(self);
  if (!has_signal) rt_give_up_turn(POLLING);
  rt_unlock();
  if (has_signal) {
    rt_deliver();
    return FAIL(EINTR);
  }
  int ready = poll(watched, count + 1, timeout), failure = errno;
  rt_lock();
  char poke;
  if (self->poked) self->poked = read(self->wake_pipe[0], &poke, 1) != 1;
  rt_queue(self);
  rt_take_turn(self);

  memcpy(wanted, watched, count * sizeof *wanted);
  rt_deliver();
  if (ready > 0 && watched[count].revents && --ready == 0) return FAIL(EINTR);
  errno = failure;
  return ready;
}

int op_nanosleep(const struct timespec *duration, struct timespec *left) {
  int64_t deadline = rt_now() + duration->tv_sec * 1000 * NS_PER_MS + duration->tv_nsec;
  do {
    rt_park(deadline);
    if (rt_deliver()) return FAIL(EINTR);
  } while (rt_now() < deadline);
  return 0;
}

int op_fsync(int descriptor) {
  Process *self = rt_leave();
#ifdef __APPLE__
  /* Darwin's fsync leaves the data in the drive's cache. */
  int result = fcntl(descriptor, F_FULLFSYNC);
  if (result && (errno == ENOTSUP || errno == EINVAL)) result = fsync(descriptor);
#else
  int result = fsync(descriptor);
#endif
  rt_enter(self);
  return result;
}

int op_fdatasync(int descriptor) {
#ifdef __APPLE__
  return op_fsync(descriptor);
#else
  Process *self = rt_leave();
  int result = fdatasync(descriptor);
  rt_enter(self);
  return result;
#endif
}

/* A sem_t serves as a bare counter, which the turn makes atomic. */
int op_sem_init(int *count, int shared, unsigned initial) {
  *count = initial;
  return 0;
}

int op_sem_destroy(int *count) { return 0; }

int op_sem_trywait(int *count) {
  if (*count <= 0) return FAIL(EAGAIN);
  --*count;
  return 0;
}

int op_sem_wait(int *count) {
  while (op_sem_trywait(count)) {
    rt_current->awaited_semaphore = count;
    rt_park(0);
    rt_current->awaited_semaphore = NULL;
    rt_deliver();
  }
  return 0;
}

int op_sem_post(int *count) {
  ++*count;
  rt_lock();
  for (Process *process = rt_processes; process; process = process->next)
    if (process->awaited_semaphore == count) rt_wake(process);
  rt_unlock();
  return 0;
}
