/* Gives each process its own copy of PostgreSQL's globals, by swapping two sections. */
#include "internal.h"

#ifdef __APPLE__
extern char data_start[] __asm("section$start$__DATA$__op_data");
extern char data_end[] __asm("section$end$__DATA$__op_data");
extern char bss_start[] __asm("section$start$__DATA$__op_bss");
extern char bss_end[] __asm("section$end$__DATA$__op_bss");
#else
extern char data_start[] __asm("__start_op_data"), data_end[] __asm("__stop_op_data");
extern char bss_start[] __asm("__start_op_bss"), bss_end[] __asm("__stop_op_bss");
#endif
#define DATA_BYTES ((uintptr_t)data_end - (uintptr_t)data_start)
#define BSS_BYTES ((uintptr_t)bss_end - (uintptr_t)bss_start)

static Process *resident;
static char *initial_data;

/* The first call comes before any of PostgreSQL has run, so it sees the initial values. */
char *rt_new_image(void) {
  if (!initial_data) {
    if (!(initial_data = malloc(DATA_BYTES))) return NULL;
    memcpy(initial_data, data_start, DATA_BYTES);
  }
  char *image = calloc(1, DATA_BYTES + BSS_BYTES);
  return image ? memcpy(image, initial_data, DATA_BYTES) : NULL;
}

void rt_swap_in(Process *process) {
  if (resident == process) return;
  if (resident) {
    memcpy(resident->image, data_start, DATA_BYTES);
    memcpy(resident->image + DATA_BYTES, bss_start, BSS_BYTES);
  }
  memcpy(data_start, process->image, DATA_BYTES);
  memcpy(bss_start, process->image + DATA_BYTES, BSS_BYTES);
  resident = process;
}

void rt_forget_resident(void) { resident = NULL; }
