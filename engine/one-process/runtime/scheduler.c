/*
 * Decides whose turn it is. A process that wakes from a wait goes before those that were
 * interrupted while computing, so that a long query does not hold up the short ones beside it.
 */
#include "internal.h"

/* How long a turn lasts when only others that compute are waiting. */
#define SLICE (4 * NS_PER_MS)
/* How long a process that woke, or that was starved, may keep those that woke waiting. */
#define PROTECTED_TIME (1 * NS_PER_MS)
/* One that computes is overdue after this long without a turn. */
#define STARVATION (4 * NS_PER_MS)
/*
 * A session that has just answered often gets its next statement at once. Leaving the turn free
 * for this long saves swapping the globals out and in again.
 */
#define LINGER (NS_PER_MS / 5)

typedef struct {
  Process *first, *last;
} Queue;

int op_attention;
Process *rt_current, *rt_processes;

static pthread_mutex_t mutex = PTHREAD_MUTEX_INITIALIZER;
static Queue woken, computing;
static int64_t turn_began, protected_until, free_since;

void rt_lock(void) { pthread_mutex_lock(&mutex); }
void rt_unlock(void) { pthread_mutex_unlock(&mutex); }

int64_t rt_now(void) {
  struct timespec now;
  clock_gettime(CLOCK_MONOTONIC, &now);
  return now.tv_sec * 1000 * NS_PER_MS + now.tv_nsec;
}

void rt_wait_for(pthread_cond_t *condition, int64_t ns) {
  const int64_t second = 1000 * NS_PER_MS;
  if (ns < 0) {
    pthread_cond_wait(condition, &mutex);
    return;
  }
#ifdef __APPLE__
  pthread_cond_timedwait_relative_np(condition, &mutex, &(struct timespec){ns / second, ns % second});
#else
  struct timespec now;
  clock_gettime(CLOCK_REALTIME, &now);
  ns += now.tv_nsec;
  pthread_cond_timedwait(condition, &mutex, &(struct timespec){now.tv_sec + ns / second, ns % second});
#endif
}

static void set_attention(bool wanted) { __atomic_store_n(&op_attention, wanted, __ATOMIC_RELAXED); }

static void push(Queue *queue, Process *process) {
  process->state = QUEUED;
  process->queued_at = rt_now();
  process->next_queued = NULL;
  *(queue->first ? &queue->last->next_queued : &queue->first) = process;
  queue->last = process;
}

static void grant(Queue *queue, bool is_protected) {
  Process *process = rt_current = queue->first;
  queue->first = process->next_queued;
  process->state = RUNNING;
  turn_began = rt_now();
  protected_until = turn_began + (is_protected ? PROTECTED_TIME : 0);
  set_attention(rt_deliverable(process));
  pthread_cond_signal(&process->turn_changed);
}

static bool turn_is_over(void) {
  int64_t now = rt_now();
  return (woken.first && now >= protected_until) || (computing.first && now - turn_began >= SLICE);
}

/* Hands out a free turn, or asks for a taken one back, if it is time to. */
static void schedule(void) {
  if (rt_current) {
    if (turn_is_over()) set_attention(true);
  } else if (computing.first && rt_now() - computing.first->queued_at >= STARVATION) {
    grant(&computing, true);
  } else if (woken.first) {
    grant(&woken, true);
  } else if (computing.first && rt_now() - free_since >= LINGER) {
    grant(&computing, false);
  }
}

void rt_give_up_turn(ProcessState state) {
  rt_current->state = state;
  rt_current = NULL;
  free_since = rt_now();
  schedule();
}

void rt_queue(Process *process) {
  push(&woken, process);
  schedule();
}

/* The waiting threads are the scheduler's clock. */
void rt_take_turn(Process *process) {
  while (rt_current != process) {
    bool is_next = process == woken.first || process == computing.first;
    rt_wait_for(&process->turn_changed, is_next ? LINGER : PROTECTED_TIME);
    schedule();
  }
  rt_unlock();
  rt_swap_in(process);
}

/* These two bracket a slow system call that touches none of PostgreSQL's globals. */
Process *rt_leave(void) {
  Process *self = rt_current;
  rt_lock();
  rt_give_up_turn(QUEUED);
  rt_unlock();
  return self;
}

void rt_enter(Process *process) {
  int saved = errno;
  rt_lock();
  rt_queue(process);
  rt_take_turn(process);
  errno = saved;
}

void rt_wake(Process *process) {
  if (process->state == PARKED) {
    rt_queue(process);
    pthread_cond_signal(&process->turn_changed);
  } else if (process->state == POLLING && !process->poked) {
    process->poked = write(process->wake_pipe[1], "", 1) == 1;
  } else if (process->state == RUNNING) {
    set_attention(true);
  }
}

/* Sleeps until rt_wake, a signal, or the deadline if it is not 0. */
void rt_park(int64_t deadline) {
  Process *self = rt_current;
  rt_lock();
  if (!rt_deliverable(self)) rt_give_up_turn(PARKED);
  while (self->state == PARKED) {
    int64_t left = deadline - rt_now();
    if (deadline && left <= 0) rt_queue(self);
    else rt_wait_for(&self->turn_changed, deadline ? left : -1);
  }
  rt_take_turn(self);
}

void op_service(void) {
  Process *self = rt_current;
  int saved = errno;
  rt_lock();
  set_attention(false);
  if (turn_is_over()) {
    push(&computing, self);
    rt_current = NULL;
    free_since = 0;
    schedule();
  }
  rt_take_turn(self);
  rt_deliver();
  errno = saved;
}
