/* The birth and death of processes, each of which is a thread. */
#include "internal.h"
#include <sys/wait.h>
#ifdef __APPLE__
#include <pthread/qos.h>
#endif

/* Above any real pid, so that no tool which reads postmaster.pid can hit a real process. */
#define FIRST_PID 5000000

static int next_pid = FIRST_PID;

/* Our threads never take the app's asynchronous signals. */
int rt_start_thread(void *(*body)(void *), void *argument, size_t stack_bytes) {
  static const int faults[] = {SIGSEGV, SIGBUS, SIGILL, SIGFPE, SIGTRAP, SIGABRT};
  sigset_t blocked, previous;
  sigfillset(&blocked);
  for (size_t i = 0; i < sizeof faults / sizeof *faults; i++) sigdelset(&blocked, faults[i]);

  pthread_attr_t attributes;
  pthread_attr_init(&attributes);
  pthread_attr_setstacksize(&attributes, stack_bytes);
  pthread_attr_setdetachstate(&attributes, PTHREAD_CREATE_DETACHED);
#ifdef __APPLE__
  /* One class for all, since the turn has no priority inheritance. */
  pthread_attr_set_qos_class_np(&attributes, QOS_CLASS_USER_INITIATED, 0);
#endif
  pthread_t thread;
  pthread_sigmask(SIG_SETMASK, &blocked, &previous);
  int failure = pthread_create(&thread, &attributes, body, argument);
  pthread_sigmask(SIG_SETMASK, &previous, NULL);
  pthread_attr_destroy(&attributes);
  return failure;
}

static void release(Process *process) {
  rt_release_holdings(process);
  rt_close_descriptors(process);
  free(process->image);
}

static void reap(Process *process) {
  Process **link = &rt_processes;
  while (*link != process) link = &(*link)->next;
  *link = process->next;
  pthread_cond_destroy(&process->turn_changed);
  free(process);
}

static void announce_end(Process *self) {
  rt_lock();
  self->alarm_at = 0;
  self->awaited_semaphore = NULL;
  for (Process *child = rt_processes, *next; child; child = next) {
    next = child->next;
    if (child->parent != self) continue;
    child->parent = NULL;
    if (child->state == ENDED) reap(child);
  }
  if (self->parent) {
    rt_post(self->parent, SIGCHLD);
    rt_wake(self->parent);
  }
  rt_give_up_turn(ENDED);
  rt_process_ended(self);
  if (!self->parent) reap(self);
  rt_unlock();
}

_Noreturn void rt_end(int status) {
  rt_current->status = status;
  _longjmp(rt_current->on_end, 1);
}

_Noreturn void op__exit(int code) { rt_end((code & 0xff) << 8); }

/* A PANIC ends this process only, and the postmaster restarts the rest as usual. */
_Noreturn void op_abort(void) { rt_end(SIGABRT); }

_Noreturn void op_exit(int code) {
  Process *self = rt_current;
  while (self->at_exit_count) self->at_exit[--self->at_exit_count]();
  op__exit(code);
}

int op_atexit(void (*callback)(void)) {
  Process *self = rt_current;
  if (self->at_exit_count == sizeof self->at_exit / sizeof *self->at_exit) return -1;
  self->at_exit[self->at_exit_count++] = callback;
  return 0;
}

static void *live(void *argument) {
  Process *self = argument;
  rt_enter(self);
  if (!_setjmp(self->on_end)) {
    int argc = 0;
    while (self->argv[argc]) argc++;
    rt_enter_environment(self);
    op_exit(self->main(argc, self->argv));
  }
  rt_forget_resident();
  release(self);
  announce_end(self);
  return NULL;
}

static bool copy_arguments(Process *process, char *const *argv) {
  size_t count = 0;
  while (argv[count]) count++;
  if (!(process->argv = rt_allocate(process, (count + 1) * sizeof *argv))) return false;
  process->argv[count] = NULL;
  for (size_t i = 0; i < count; i++) {
    if (!(process->argv[i] = rt_allocate(process, strlen(argv[i]) + 1))) return false;
    strcpy(process->argv[i], argv[i]);
  }
  return true;
}

static int equip(Process *process, Process *parent, char *const *argv) {
  const char *program = strrchr(argv[0], '/');
  bool is_initdb = !parent && program && !strcmp(program, "/initdb");
  process->main = is_initdb ? rt_initdb_main : rt_postgres_main;
  process->parent = parent;
  process->state = QUEUED;
  process->is_session = !strcmp(argv[1], "--forkchild=backend");
  /* As after fork_process(): everything waits until the child has its handlers. */
  if (!strncmp(argv[1], "--forkchild", 11)) process->blocked = ~SIGNAL_BIT(SIGKILL);
  rt_begin_holdings(process);
  if (rt_inherit_descriptors(process, parent)) return errno;
  process->image = rt_new_image();
  return process->image && copy_arguments(process, argv) && rt_inherit_environment(process, parent) ? 0 : ENOMEM;
}

/* Returns the new pid, or -1 with errno set. */
int rt_create(Process *parent, char *const *argv, FILE *input) {
  Process *process = calloc(1, sizeof *process);
  if (!process) return -1;
  process->input = input;
  pthread_cond_init(&process->turn_changed, NULL);
  int failure = equip(process, parent, argv);

  rt_lock();
  int pid = process->pid = next_pid;
  next_pid = pid == INT_MAX ? FIRST_PID : pid + 1;
  process->next = rt_processes;
  rt_processes = process;
  /* A parent that is being killed must not leave a child behind. */
  if (parent) process->pending = parent->pending & SIGNAL_BIT(SIGKILL);
  if (failure || (failure = rt_start_thread(live, process, STACK_BYTES))) {
    release(process);
    reap(process);
  }
  rt_unlock();
  return failure ? FAIL(failure) : pid;
}

int op_spawn(char **argv) {
  /* The child finds share/ from it. */
  argv[0] = rt_current->argv[0];
  return rt_create(rt_current, argv, NULL);
}

pid_t op_waitpid(pid_t pid, int *status, int options) {
  for (;;) {
    pid_t found = -1;
    rt_lock();
    for (Process *child = rt_processes; child; child = child->next) {
      if (child->parent != rt_current || (pid > 0 && child->pid != pid)) continue;
      found = child->state == ENDED ? child->pid : 0;
      if (!found) continue;
      *status = child->status;
      reap(child);
      break;
    }
    rt_unlock();
    if (found < 0) return FAIL(ECHILD);
    if (found || (options & WNOHANG)) return found;
    rt_park(0);
    rt_deliver();
  }
}

pid_t op_getpid(void) { return rt_current->pid; }
pid_t op_getppid(void) { return rt_current->parent ? rt_current->parent->pid : 1; }
pid_t op_setsid(void) { return rt_current->pid; }
