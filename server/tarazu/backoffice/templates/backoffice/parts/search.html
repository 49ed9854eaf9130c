<input type="search" name="q" value="{{ request.GET.q }}" placeholder="Reference or phone" aria-label="Search by reference or phone" autocomplete="off">
