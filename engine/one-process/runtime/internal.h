/*
 * Shared by the runtime's files. A function named op_foo replaces libc's foo for PostgreSQL.
 *
 * One process at a time has the turn, which guards all state that is not marked otherwise. Without
 * the turn a thread may neither touch the swapped sections nor give the kernel a pointer into them.
 */
#ifndef ONEPROC_INTERNAL_H
#define ONEPROC_INTERNAL_H
#define _GNU_SOURCE
#include <errno.h>
#include <fcntl.h>
#include <limits.h>
#include <pthread.h>
#include <setjmp.h>
#include <signal.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <sys/types.h>
#include <time.h>
#include <unistd.h>

#include "oneproc.h"

#ifdef __APPLE__
#define PER_PROCESS __attribute__((section("__DATA,__op_data")))
#else
#define PER_PROCESS __attribute__((section("op_data")))
#endif

#define FAIL(number) (errno = (number), -1)
#define SIGNAL_BIT(number) (1u << (number))
#define NS_PER_MS INT64_C(1000000)

enum { SIGNAL_COUNT = 32, MAX_DESCRIPTORS = 8192, MAX_VARIABLES = 32, STACK_BYTES = 8 << 20 };

/* Something that a process must give back when it ends. Also the header of each heap block. */
typedef struct Holding {
  struct Holding *previous, *next;
  union {
    void (*release)(void *);
    void *allocation;
  };
  union {
    void *object;
    size_t bytes;
  };
} Holding;

typedef enum { RUNNING, QUEUED, PARKED, POLLING, ENDED } ProcessState;

typedef struct Process {
  /* Guarded by the scheduler's mutex. */
  struct Process *next, *next_queued, *parent;
  ProcessState state;
  bool poked;
  uint32_t pending, blocked, ignored;
  int64_t alarm_at, queued_at;
  pthread_cond_t turn_changed;

  int pid, status, wake_pipe[2];
  bool is_session;
  int (*main)(int, char **);
  char **argv;
  /* This process's globals, while another's are in place. */
  char *image;
  jmp_buf on_end;
  void (*handlers[SIGNAL_COUNT])(int);
  void (*at_exit[8])(void);
  int at_exit_count;
  int *awaited_semaphore;
  Holding heap, handles;
  FILE *input;
  char *variables[MAX_VARIABLES];
  char directory[PATH_MAX];
  unsigned char descriptors[MAX_DESCRIPTORS];
} Process;

/* The linker step writes these, in place of a dynamic loader's tables. */
typedef struct {
  const char *name;
  void *address;
} ModuleSymbol;
typedef struct {
  const char *name;
  const ModuleSymbol *symbols;
} Module;
extern const Module rt_modules[];
int rt_postgres_main(int, char **), rt_initdb_main(int, char **);

/* scheduler.c. Those marked "locked" need the mutex. */
extern Process *rt_current, *rt_processes;
extern int op_attention;
void rt_lock(void), rt_unlock(void);
int64_t rt_now(void);
void rt_wait_for(pthread_cond_t *condition, int64_t ns); /* locked; for ever if negative */
void rt_give_up_turn(ProcessState state);                /* locked */
void rt_queue(Process *process);                         /* locked */
void rt_take_turn(Process *process);                     /* locked; unlocks */
void rt_wake(Process *process);                          /* locked */
void rt_park(int64_t deadline);
Process *rt_leave(void);
void rt_enter(Process *process);
void op_service(void);

/* For code that runs long without CHECK_FOR_INTERRUPTS, but allocates or does I/O. */
static inline void rt_yield_point(void) {
  if (__atomic_load_n(&op_attention, __ATOMIC_RELAXED)) op_service();
}

static inline uint32_t rt_deliverable(const Process *process) {
  return process->pending & ~process->blocked;
}

/* globals.c */
char *rt_new_image(void);
void rt_swap_in(Process *process), rt_forget_resident(void);

/* signals.c */
void rt_post(Process *process, int number); /* locked */
bool rt_deliver(void);
int rt_start_timers(void);

/* process.c */
int rt_start_thread(void *(*body)(void *), void *argument, size_t stack_bytes);
int rt_create(Process *parent, char *const *argv, FILE *input);
_Noreturn void rt_end(int status);
pid_t op_waitpid(pid_t pid, int *status, int options);

/* api.c */
extern FILE *rt_log;
void rt_process_ended(Process *process); /* locked */

/* memory.c */
extern size_t rt_memory_budget;
void *rt_allocate(Process *owner, size_t bytes), *op_malloc(size_t bytes);
char *op_strdup(const char *text);
void *rt_hold(void *object, void (*release)(void *));
bool rt_let_go(void *object);
void rt_begin_holdings(Process *process), rt_release_holdings(Process *process);

/* descriptors.c */
void rt_budget_descriptors(void);
int rt_own(int descriptor, bool close_on_spawn);
int rt_inherit_descriptors(Process *child, Process *parent);
void rt_close_descriptors(Process *process);

/* paths.c, memory_files.c, environment.c, shared_memory.c */
FILE *rt_hold_stream(FILE *stream), *op_fopen(const char *path, const char *mode);
int op_fclose(FILE *stream);
bool rt_is_memory_file(const char *path);
FILE *rt_open_memory_file(const char *path, const char *mode), *rt_stream_of(const char *, size_t);
int rt_remove_memory_file(const char *path), rt_rename_memory_file(const char *, const char *);
void rt_clear_memory_files(void), rt_clear_shared_memory(void);
bool rt_inherit_environment(Process *child, Process *parent);
void rt_enter_environment(Process *process);

#endif
