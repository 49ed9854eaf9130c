<span class="material-symbols-outlined" aria-hidden="true">{{ name }}</span>
