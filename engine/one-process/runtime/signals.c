/* Signals are bits. A process runs its handlers on its own thread, at points where it could wait. */
#include "internal.h"
#include <sys/time.h>

static pthread_cond_t alarms_changed = PTHREAD_COND_INITIALIZER;

void rt_post(Process *process, int number) {
  if (process->state == ENDED || (process->ignored & ~process->blocked & SIGNAL_BIT(number))) return;
  process->pending |= SIGNAL_BIT(number);
  if (rt_deliverable(process)) rt_wake(process);
}

static bool is_harmless(int number) {
  return number == SIGCHLD || number == SIGURG || number == SIGWINCH || number == SIGCONT;
}

/* True if a handler ran. */
bool rt_deliver(void) {
  Process *self = rt_current;
  bool handled = false;
  int saved_errno = errno;
  rt_lock();
  while (rt_deliverable(self)) {
    int number = __builtin_ctz(rt_deliverable(self));
    uint32_t saved_mask = self->blocked;
    self->pending &= ~SIGNAL_BIT(number);
    if (self->ignored & SIGNAL_BIT(number)) continue;
    self->blocked |= SIGNAL_BIT(number);
    rt_unlock();
    if (self->handlers[number] != SIG_DFL) {
      self->handlers[number](number);
      handled = true;
    } else if (!is_harmless(number)) {
      rt_end(number);
    }
    rt_lock();
    self->blocked = saved_mask;
  }
  rt_unlock();
  errno = saved_errno;
  return handled;
}

/* Each process leads its own group, so a negative pid means the same process. */
int op_kill(pid_t pid, int number) {
  if (number < 0 || number >= SIGNAL_COUNT) return FAIL(EINVAL);
  rt_lock();
  Process *target = rt_processes;
  while (target && target->pid != abs(pid)) target = target->next;
  if (target && number) rt_post(target, number);
  rt_unlock();
  if (target == rt_current) rt_deliver();
  return target ? 0 : FAIL(ESRCH);
}

int op_raise(int number) { return op_kill(rt_current->pid, number); }

int op_sigaction(int number, const struct sigaction *action, struct sigaction *previous) {
  Process *self = rt_current;
  if (number <= 0 || number >= SIGNAL_COUNT || number == SIGKILL) return FAIL(EINVAL);
  if (previous) *previous = (struct sigaction){.sa_handler = self->handlers[number]};
  if (!action) return 0;
  rt_lock();
  self->handlers[number] = action->sa_handler;
  self->ignored &= ~SIGNAL_BIT(number);
  if (action->sa_handler == SIG_IGN) self->ignored |= SIGNAL_BIT(number);
  rt_unlock();
  return 0;
}

int op_sigprocmask(int how, const sigset_t *set, sigset_t *previous) {
  Process *self = rt_current;
  uint32_t mask = 0;
  for (int number = 1; set && number < SIGNAL_COUNT; number++)
    if (number != SIGKILL && sigismember(set, number)) mask |= SIGNAL_BIT(number);
  if (previous) sigemptyset(previous);
  for (int number = 1; previous && number < SIGNAL_COUNT; number++)
    if (self->blocked & SIGNAL_BIT(number)) sigaddset(previous, number);
  if (!set) return 0;
  rt_lock();
  if (how == SIG_SETMASK) self->blocked = mask;
  else self->blocked = how == SIG_BLOCK ? self->blocked | mask : self->blocked & ~mask;
  rt_unlock();
  rt_deliver();
  return 0;
}

int op_setitimer(int which, const struct itimerval *timer, struct itimerval *previous) {
  if (which != ITIMER_REAL || previous || timerisset(&timer->it_interval)) return FAIL(EINVAL);
  int64_t delay = timer->it_value.tv_sec * 1000 * NS_PER_MS + timer->it_value.tv_usec * INT64_C(1000);
  rt_lock();
  rt_current->alarm_at = delay ? rt_now() + delay : 0;
  pthread_cond_signal(&alarms_changed);
  rt_unlock();
  return 0;
}

static void *ring_alarms(void *unused) {
  rt_lock();
  for (;;) {
    int64_t now = rt_now(), soonest = -1;
    for (Process *process = rt_processes; process; process = process->next) {
      int64_t left = process->alarm_at - now;
      if (!process->alarm_at) continue;
      if (left > 0 && (soonest < 0 || left < soonest)) soonest = left;
      if (left > 0) continue;
      process->alarm_at = 0;
      rt_post(process, SIGALRM);
    }
    rt_wait_for(&alarms_changed, soonest);
  }
}

/* One thread serves every run, and sleeps between them. */
int rt_start_timers(void) {
  static bool started;
  int failure = started ? 0 : rt_start_thread(ring_alarms, NULL, 512 << 10);
  started = !failure;
  return failure;
}
